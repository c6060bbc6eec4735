import {useState, type ReactElement, type ReactNode} from 'react';
import {Icon} from './Icon';

const CONFIRMATION_MS = 1500;

interface Props {
  value: string;
  /** What the value is. */
  children: ReactNode;
}

export function CopyButton({value, children}: Props): ReactElement {
  const [isCopied, setIsCopied] = useState(false);

  const copy = async (): Promise<void> => {
    await navigator.clipboard.writeText(value);
    setIsCopied(true);
    setTimeout(() => setIsCopied(false), CONFIRMATION_MS);
  };

  return (
    <button className="copy" title="Copy" onClick={copy}>
      <span className="copy-label">{children}</span>
      <code>{value}</code>
      <span role="img" aria-label={isCopied ? 'Copied' : 'Copy'}>
        <Icon name={isCopied ? 'check' : 'content-copy'} />
      </span>
    </button>
  );
}

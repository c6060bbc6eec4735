import type {ReactElement} from 'react';

/** What the stand-in camera looks at: a dim café counter. */
export function CounterScene(): ReactElement {
  return (
    <svg
      className="scene"
      viewBox="0 0 390 700"
      preserveAspectRatio="xMidYMid slice">
      <rect width="390" height="700" fill="#23201e" />
      <path d="M70 0v96M320 0v60" stroke="#111" strokeWidth="4" />
      <g fill="#8a6f42">
        <circle cx="70" cy="122" r="20" />
        <circle cx="320" cy="86" r="20" />
      </g>
      <path
        d="M30 122a40 36 0 0 1 80 0zM280 86a40 36 0 0 1 80 0z"
        fill="#141312"
      />
      <path
        d="M0 300h390v8H0zM24 244h38v56H24zM76 256h32v44H76zM270 250h36v50h-36zM320 238h42v62h-42z"
        fill="#35302b"
      />
      <rect y="470" width="390" height="230" fill="#3f2f23" />
      <ellipse cx="312" cy="538" rx="62" ry="13" fill="#6b655d" />
      <path d="M272 472h80c0 40-14 64-40 64s-40-24-40-64z" fill="#7d776e" />
    </svg>
  );
}

const MOST_ISSUES = 10;

interface Issue {
  message: string;
  path?: readonly unknown[];
}

/** What a schema found wrong, as one line that names each field. */
export function describeIssues(issues: readonly Issue[]): string {
  return issues
    .slice(0, MOST_ISSUES)
    .map(({path, message}) => {
      const sentence = message.endsWith('.') ? message : `${message}.`;
      return path?.length ? `${path.join('.')}: ${sentence}` : sentence;
    })
    .join(' ');
}

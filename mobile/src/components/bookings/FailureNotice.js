import { Notice } from '../ui';

/** A refused field says more than the refusal's general message. */
export function FailureNotice({ error, whenUnanswered }) {
  if (!error) return null;
  const [fieldProblem] = Object.values(error.fields ?? {});
  const message = error.isNetwork ? whenUnanswered : (fieldProblem ?? error).message;
  return <Notice tone="danger" message={message} />;
}

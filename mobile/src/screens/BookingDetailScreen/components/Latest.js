import { useState } from 'react';
import { Button } from '../../../components/ui';

/** Hands the newest `count` of `rows` to `children`, newest first, and all of them on request. */
export function Latest({ rows, count, noun, children }) {
  const [showsAll, setShowsAll] = useState(false);
  const newestFirst = [...rows].reverse();
  return (
    <>
      {children(showsAll ? newestFirst : newestFirst.slice(0, count))}
      {rows.length > count && (
        <Button
          pill
          variant="ghost"
          title={showsAll ? `Show fewer ${noun}` : `Show all ${rows.length} ${noun}`}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </>
  );
}

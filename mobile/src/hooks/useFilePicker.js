import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, useState } from 'react';
import {
  isUploadedUrl,
  noteFieldChange,
  pickAttachments,
  recoverAttachments,
  wasPickInterrupted,
} from '../services/media';
import { FILE_GONE, UNUSABLE } from '../services/media/preparation';
import { useAttachments } from '../stores/attachments';
import { useOnline } from './useOnline';

// The screen around a picker may change while it is open.
function useLatest(value) {
  const latest = useRef(value);
  useEffect(() => {
    latest.current = value;
  });
  return latest;
}

/**
 * `pick({ source, limit, allowVideo })` resolves to attachment ids the moment the user has picked.
 * `onAdd` gets them too, and those recovered after a restart. `key` is unique on its screen.
 */
export function useFilePicker({ key, onAdd, ...defaults }) {
  const route = useContext(NavigationRouteContext);
  const fieldKey = JSON.stringify([route?.name, route?.params, key]);
  const [problem, setProblem] = useState();
  const latest = useLatest({ onAdd, add });

  async function add(attachAll, options) {
    setProblem(undefined);
    const picked = await attachAll({ ...defaults, ...options, fieldKey });
    setProblem(picked.problem);
    if (picked.ids.length > 0) latest.current.onAdd?.(picked.ids);
    return picked.ids;
  }

  useEffect(() => {
    if (wasPickInterrupted(fieldKey)) latest.current.add(recoverAttachments);
  }, [fieldKey, latest]);

  return { pick: (options) => add(pickAttachments, options), problem, setProblem };
}

/** A form field's list of up to `max` files. A file that proves unusable leaves it, with a word. */
export function useFileList({ value, onChange, max, ...options }) {
  const isOnline = useOnline();
  const { pick, problem, setProblem } = useFilePicker({
    ...options,
    limit: max - value.length,
    keepWhole: max === 1,
    onAdd: (ids) => change([...value, ...ids]),
  });
  const unusable = useAttachments(({ byId }) =>
    value.map((id) => byId[id]).find((attachment) => attachment?.error?.code === UNUSABLE),
  );
  const uploadProblem = useAttachments(({ byId }) =>
    value
      .filter((reference) => !isUploadedUrl(reference))
      .map((id) => (byId[id] ? isOnline && byId[id].error?.message : FILE_GONE))
      .find(Boolean),
  );

  function change(references) {
    onChange(references);
    noteFieldChange(value, references);
  }

  function remove(reference, reason) {
    setProblem(reason);
    change(value.filter((each) => each !== reference));
  }

  const latestRemove = useLatest(remove);
  useEffect(() => {
    if (unusable) latestRemove.current(unusable.id, unusable.error.message);
  }, [unusable, latestRemove]);

  return {
    add: (source) => void pick({ source }),
    remove,
    problem: problem ?? uploadProblem,
    counter: value.length > 0 && max > 1 ? `${value.length} of ${max}` : undefined,
  };
}

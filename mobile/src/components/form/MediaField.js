import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, useState } from 'react';
import { useOnline } from '../../hooks/useOnline';
import {
  discardAttachments,
  pickAttachments,
  recoverAttachments,
  wasPickInterrupted,
} from '../../services/media';
import { useAttachments } from '../../stores/attachments';
import { MediaViewer } from '../media';
import { Button, Row } from '../ui';
import { Field } from './Field';
import { MediaTile } from './MediaTile';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline', title: 'Take photo', name: 'Take photo' },
  { source: 'library', icon: 'images-outline', title: 'Library', name: 'Choose from library' },
];

/**
 * `value` lists attachment ids and uploaded URLs. Files upload as soon as they are added.
 * `subjectId` tells apart the fields of one screen that share a label.
 */
export function MediaField({
  value,
  onChange,
  max = 10,
  allowVideo = false,
  error,
  subjectId,
  ...field
}) {
  const isOnline = useOnline();
  const [problem, setProblem] = useState();
  const [busySource, setBusySource] = useState(null);
  const [openIndex, setOpenIndex] = useState(null);
  const uploadError = useAttachments(({ byId }) =>
    value.map((id) => byId[id]?.error).find(Boolean),
  );

  const route = useContext(NavigationRouteContext);
  const fieldKey = JSON.stringify([route?.name, route?.params, field.label, subjectId]);

  // Converting takes a moment, and the form around us may change meanwhile.
  const latest = useRef();
  useEffect(() => {
    latest.current = { value, onChange, add };
  });

  useEffect(() => {
    if (wasPickInterrupted(fieldKey)) latest.current.add('camera', recoverAttachments);
  }, [fieldKey]);

  async function add(source, pick = pickAttachments) {
    setProblem(undefined);
    const picked = await pick({
      source,
      fieldKey,
      allowVideo,
      limit: max - value.length,
      onPicked: () => setBusySource(source),
    });
    setBusySource(null);
    setProblem(picked.problem);
    if (picked.ids.length > 0) latest.current.onChange([...latest.current.value, ...picked.ids]);
  }

  function remove(reference) {
    setProblem(undefined);
    onChange(value.filter((each) => each !== reference));
    discardAttachments([reference]);
  }

  return (
    <Field
      counter={value.length > 0 && max > 1 ? `${value.length} of ${max}` : undefined}
      error={problem ?? ((isOnline && uploadError) || error)}
      {...field}
    >
      {value.length > 0 && (
        <Row wrap>
          {value.map((reference, index) => (
            <MediaTile
              key={reference}
              reference={reference}
              number={index + 1}
              onOpen={() => setOpenIndex(index)}
              onRemove={() => remove(reference)}
            />
          ))}
        </Row>
      )}
      {value.length < max && (
        <Row wrap>
          {SOURCES.map(({ source, icon, title, name }) => (
            <Button
              key={source}
              pill
              variant="secondary"
              icon={icon}
              title={title}
              label={`${name}: ${field.label}`}
              busy={busySource === source}
              disabled={Boolean(busySource) && busySource !== source}
              onPress={() => void add(source)}
              style={{ flexGrow: 1 }}
            />
          ))}
        </Row>
      )}
      <MediaViewer
        sources={value}
        index={openIndex}
        label={field.label}
        onClose={() => setOpenIndex(null)}
      />
    </Field>
  );
}

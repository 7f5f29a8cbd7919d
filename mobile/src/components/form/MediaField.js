import { useState } from 'react';
import { useFileList } from '../../hooks/useFilePicker';
import { DocumentRow, MediaViewer } from '../media';
import { Button, Row } from '../ui';
import { Field } from './Field';
import { MediaTile } from './MediaTile';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline', title: 'Take photo', name: 'Take photo' },
  { source: 'library', icon: 'images-outline', title: 'Library', name: 'Choose from library' },
];

/**
 * `value` lists attachment ids and uploaded URLs. A file is in it from the moment it is picked,
 * so a form sends `await ensureAllUploaded(value)`. `subjectId` tells apart the fields of one
 * screen that share a label.
 */
export function MediaField({ value, onChange, max = 10, allowVideo, error, subjectId, ...field }) {
  const files = useFileList({ value, onChange, max, allowVideo, key: [field.label, subjectId] });
  const [openIndex, setOpenIndex] = useState(null);

  return (
    <Field counter={files.counter} error={files.problem ?? error} {...field}>
      {value.length > 0 && (
        <Row wrap>
          {value.map((reference, index) => (
            <MediaTile
              key={reference}
              reference={reference}
              number={index + 1}
              onOpen={() => setOpenIndex(index)}
              onRemove={() => files.remove(reference)}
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
              onPress={() => files.add(source)}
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

/** As MediaField, for PDFs. */
export function DocumentField({ value, onChange, max = 10, names = {}, error, ...field }) {
  const files = useFileList({ value, onChange, max, key: field.label });

  return (
    <Field counter={files.counter} error={files.problem ?? error} {...field}>
      {value.map((reference, index) => (
        <DocumentRow
          key={reference}
          source={reference}
          name={names[reference]}
          number={index + 1}
          onRemove={() => files.remove(reference)}
        />
      ))}
      {value.length < max && (
        <Button
          pill
          variant="secondary"
          icon="document-attach-outline"
          title="Add PDF"
          label={`Add PDF: ${field.label}`}
          onPress={() => files.add('documents')}
        />
      )}
    </Field>
  );
}

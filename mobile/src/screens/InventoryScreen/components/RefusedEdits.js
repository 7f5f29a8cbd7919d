import { Button, Notice, Row } from '../../../components/ui';
import { dismissRefusedEdit } from '../../../services/inventory';
import { useInventoryQueue } from '../../../stores/inventoryQueue';

/** Of every booking, so that none goes unseen behind the picker. */
export function RefusedEdits({ onOpen }) {
  const refused = useInventoryQueue((queue) => queue.refused);
  return refused.map((edit) => (
    <Notice
      key={edit.id}
      tone="danger"
      title={`“${edit.name}” wasn't ${edit.deleted ? 'deleted' : 'saved'}`}
      message={edit.problem}
    >
      <Row wrap style={{ marginTop: 6 }}>
        {!edit.deleted && (
          <Button pill variant="secondary" title="Correct it" onPress={() => onOpen(edit)} />
        )}
        <Button
          pill
          variant="secondary"
          title="Discard change"
          onPress={() => dismissRefusedEdit(edit.id)}
        />
      </Row>
    </Notice>
  ));
}

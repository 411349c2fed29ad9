import { ListGroup, ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

/** A menu. Choosing an entry closes it first; entries that are false are left out. */
export function ActionSheet({
  actions,
  ...sheet
}: SheetProps & { actions: (ListRowProps | false)[] }) {
  return (
    <Sheet {...sheet}>
      <ListGroup>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.title}
              trailing={null}
              {...action}
              onPress={() => {
                sheet.onClose();
                action.onPress?.();
              }}
            />
          ))}
      </ListGroup>
    </Sheet>
  );
}

import type { FormFieldType } from '../../../api/api.gen';
import { useSheets } from '../../../ui/sheets/useSheets';
import { FIELD_TYPES } from '../labels';

export function useFieldTypeMenu(): (title: string, onPick: (type: FormFieldType) => void) => void {
  const { showMenu } = useSheets();
  const types = Object.keys(FIELD_TYPES) as FormFieldType[];
  return (title, onPick) =>
    showMenu({ title, items: types.map((type) => ({ ...FIELD_TYPES[type], onPress: () => onPick(type) })) });
}

import { data as currencies } from 'currency-codes';
import { useController, useForm } from 'react-hook-form';

import { api } from '../../api/api.gen';
import { callEndpoint } from '../../sync/callEndpoint';
import { useAppDispatch } from '../../sync/hooks';
import { SelectField } from '../../ui/SelectField';
import { usePicker } from '../../ui/sheets/usePicker';
import { useOrg } from '../common/account';
import { EditorScreen } from '../org/EditorScreen';
import { storeOrg } from '../org/membership';
import { NameField, ORG_NAME_FIELD } from '../org/NameField';

// ISO 4217 lists metals and test codes under countries that start with "Zz".
const CURRENCY_OPTIONS = currencies
  .filter(({ countries }) => !countries[0]?.startsWith('Zz'))
  .map(({ code, currency }) => ({ id: code, title: `${code} · ${currency}` }));

export function EditOrgScreen() {
  const dispatch = useAppDispatch();
  const showPicker = usePicker();
  const org = useOrg();
  const form = useForm({ defaultValues: { name: org.name, currency: org.currency } });
  const currency = useController({ control: form.control, name: 'currency' }).field;

  async function saveOrg(orgChanges: { name: string; currency: string }) {
    dispatch(storeOrg(await dispatch(callEndpoint(api.endpoints.updateOrg, { orgChanges }))));
  }

  return (
    <EditorScreen title="Name and currency" form={form} save={saveOrg}>
      <NameField control={form.control} {...ORG_NAME_FIELD} />
      <SelectField
        label="Currency"
        hint="Used for amounts in new forms. Submitted forms keep theirs."
        placeholder="Choose a currency"
        value={CURRENCY_OPTIONS.find(({ id }) => id === currency.value)?.title ?? currency.value}
        onPress={() =>
          showPicker({
            title: 'Currency',
            options: CURRENCY_OPTIONS,
            selectedIds: [currency.value],
            onPick: ([code]) => currency.onChange(code),
          })
        }
      />
    </EditorScreen>
  );
}

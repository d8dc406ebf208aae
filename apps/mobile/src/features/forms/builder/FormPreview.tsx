import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';

import type { FormField } from '../../../api/api.gen';
import { Banner } from '../../../ui/Banner';
import { useOrg } from '../../common/account';
import { FormFields } from '../fill/FormFields';
import type { Entries } from '../rules/entries';

/** The real controls of a form, as children of a FormBody. What is entered here is not kept. */
export function FormPreview({ fields, caption }: { fields: FormField[]; caption?: string }) {
  const [entries, setEntries] = useState<Entries>({});
  const text =
    fields.length > 0 ? 'This is what your team sees. Nothing you enter here is sent.' : 'Add a field to see it here.';
  return (
    <>
      <Banner isRounded tone="info" icon={Eye} text={caption ?? text} />
      <FormFields fields={fields} entries={entries} errors={{}} currency={useOrg().currency} onChange={setEntries} />
    </>
  );
}

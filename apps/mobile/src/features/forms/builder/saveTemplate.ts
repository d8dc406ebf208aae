import { api, type FormDefinition } from '../../../api/api.gen';
import { callEndpoint } from '../../../sync/callEndpoint';
import type { AppThunk } from '../../../sync/types';
import { storeTemplate } from '../cacheUpdates';
import { clearBuilderDraft } from './builderDraft';

interface SaveRequest {
  id: string;
  definition: FormDefinition;
  isNew: boolean;
  shouldPublish: boolean;
}

/** Every step can be repeated after a lost response without making a second template or version. */
export function saveTemplate({ id, definition, isNew, shouldPublish }: SaveRequest): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const saved = isNew
      ? await dispatch(callEndpoint(api.endpoints.createFormTemplate, { formTemplateInput: { ...definition, id } }))
      : await dispatch(callEndpoint(api.endpoints.saveFormDraft, { id, formDefinition: definition }));
    const template = shouldPublish ? await dispatch(callEndpoint(api.endpoints.publishFormTemplate, { id })) : saved;
    dispatch(storeTemplate(id, template));
    await dispatch(clearBuilderDraft(id));
  };
}

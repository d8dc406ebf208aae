import { useRefetchOnEvents } from '../../sync/useRefetchOnEvents';
import { useRetryOnReconnect } from '../common/QueryBoundary';
import { formApi } from './formApi';

/** Keeps the templates on the phone, so that a member can fill a form offline without ever having opened the tab. */
export function TemplateLoader() {
  const query = formApi.useListFormTemplatesQuery();
  useRetryOnReconnect(query);
  useRefetchOnEvents(query, ['template.updated', 'access.changed']);
  return null;
}

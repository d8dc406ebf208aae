import { validateText } from '../../ui/strings';

export const WORKSPACE_NAME_FIELD = {
  label: 'Name',
  placeholder: 'For example, Stores',
  validate: (name: string) => validateText(name, 60, 'Give the workspace a name.'),
};

export const TOPIC_TITLE_FIELD = {
  label: 'Title',
  placeholder: 'For example, Window displays',
  validate: (title: string) => validateText(title, 80, 'Give the topic a title.'),
};

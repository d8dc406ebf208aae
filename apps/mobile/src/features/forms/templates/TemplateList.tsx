import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FilePlus from 'lucide-react-native/icons/file-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { FormTemplateStatus } from '../../../api/api.gen';
import { useDevice } from '../../../device/DeviceContext';
import { useAppSelector } from '../../../sync/hooks';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { IconTile } from '../../../ui/IconTile';
import { List } from '../../../ui/List';
import { ListRow } from '../../../ui/ListRow';
import { Pill } from '../../../ui/Pill';
import { SectionHeader } from '../../../ui/SectionHeader';
import { useSheets } from '../../../ui/sheets/useSheets';
import { spacing } from '../../../ui/tokens';
import { useHasRole } from '../../common/account';
import { CreateActionHost, CreateButton } from '../../common/CreateAction';
import { useAppNavigation } from '../../common/feature';
import { QueryBoundary } from '../../common/QueryBoundary';
import { selectBuilderDrafts } from '../builder/builderDraft';
import { selectHasFillDraft } from '../fill/fillDraft';
import { useTemplatesQuery } from '../formApi';
import { getTemplateTile } from '../labels';
import { listTemplates, type ListedTemplate } from './listedTemplate';
import { useTemplateMenuItems } from './useTemplateMenuItems';

const SECTIONS: { status: FormTemplateStatus; title: string }[] = [
  { status: 'published', title: 'Start a request' },
  { status: 'draft', title: 'Not published yet' },
  { status: 'retired', title: 'Retired' },
];

function describeTemplate({ fields, draft, status, hasUnsavedEdits }: ListedTemplate): string {
  if (hasUnsavedEdits) return 'Unsaved changes on this phone';
  if (draft && status === 'published') return 'Has unpublished changes';
  return fields.flatMap(({ label }) => label || []).join(', ') || 'No fields yet';
}

function TemplateRow({ template }: { template: ListedTemplate }) {
  const navigation = useAppNavigation();
  const { showMenu } = useSheets();
  const menuItems = useTemplateMenuItems(template);
  const isPublished = template.status === 'published';
  const hasDraft = useAppSelector((state) => isPublished && selectHasFillDraft(state, template.id));
  const tile = getTemplateTile(template.builtIn);
  const name = template.name || 'Untitled form';
  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <ListRow
          title={name}
          subtitle={describeTemplate(template)}
          leading={<IconTile icon={tile.icon} tone={isPublished ? tile.tone : 'neutral'} />}
          trailing={hasDraft && <Pill label="Draft" tone="info" />}
          onPress={() => navigation.navigate(isPublished ? 'FillForm' : 'FormBuilder', { templateId: template.id })}
        />
      </View>
      {menuItems.length > 0 && (
        <View style={styles.menu}>
          <IconButton
            icon={Ellipsis}
            color="textMuted"
            label={`Options for ${name}`}
            onPress={() => showMenu({ title: name, items: menuItems })}
          />
        </View>
      )}
    </View>
  );
}

/** Returns a function that opens the menu of what a new form can start from. */
function useNewTemplateMenu(templates: ListedTemplate[]): () => void {
  const navigation = useAppNavigation();
  const { generateUuid } = useDevice();
  const { showMenu } = useSheets();
  const openBuilder = (sourceId?: string) =>
    navigation.navigate('FormBuilder', { templateId: generateUuid(), sourceId });
  const items = [
    { label: 'Blank form', icon: FilePlus, onPress: () => openBuilder() },
    ...templates
      .filter(({ isStored }) => isStored)
      .map(({ id, name, builtIn }) => ({
        label: `Start from ${name}`,
        icon: getTemplateTile(builtIn).icon,
        onPress: () => openBuilder(id),
      })),
  ];
  return () => showMenu({ title: 'New form', items });
}

export function TemplateList({ header }: { header: ReactElement }) {
  const query = useTemplatesQuery();
  const isAdmin = useHasRole('admin');
  const builderDrafts = useAppSelector(selectBuilderDrafts, shallowEqual);
  const templates = listTemplates(query.data?.items ?? [], isAdmin ? builderDrafts : {});
  const showNewTemplateMenu = useNewTemplateMenu(templates);
  const rows = SECTIONS.flatMap(({ status, title }) => {
    const sectionTemplates = templates.filter((template) => template.status === status);
    return sectionTemplates.length > 0 ? [title, ...sectionTemplates] : [];
  });
  return (
    <QueryBoundary query={query}>
      {() => (
        <CreateActionHost label="New form" isAvailable={isAdmin} onPress={showNewTemplateMenu}>
          <List
            query={query}
            data={rows}
            keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
            getItemType={(row) => typeof row}
            renderItem={({ item }) =>
              typeof item === 'string' ? <SectionHeader title={item} /> : <TemplateRow template={item} />
            }
            ListHeaderComponent={header}
            ListEmptyComponent={
              <EmptyState
                icon={ClipboardList}
                title="No forms yet"
                text="Forms appear here when an admin publishes them."
              >
                {isAdmin && <CreateButton />}
              </EmptyState>
            }
          />
        </CreateActionHost>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  menu: { marginRight: spacing.xs },
});

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { listRowSections } from '../../lib/clients/importPreview';
import { styles } from '../../styles/components/imports/ImportRowList.styles';
import SectionHeader from '../ui/layout/SectionHeader';
import ImportRow from './ImportRow';

/** The rows of `preview` by status, below `header`. `readyNotice` precedes the ready ones. */
export default function ImportRowList({ preview, header, readyNotice, onOpen }) {
  const { t } = useTranslation('clients');
  const sections = useMemo(() => listRowSections(preview), [preview]);
  const firstReadySection = sections.find(({ data }) => data[0].status === 'ready');

  return (
    <SectionList
      sections={sections}
      keyExtractor={(row) => String(row.row_number)}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => (
        <>
          {section.key === firstReadySection?.key ? readyNotice : null}
          <SectionHeader title={t(`preview.status.${section.key}`)} style={styles.heading} />
        </>
      )}
      renderItem={({ item, index, section }) => (
        <ImportRow
          row={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          onOpen={onOpen}
        />
      )}
    />
  );
}

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Business } from '@/books/programme/business';
import { groupsOf, type Group } from '@/books/programme/group';
import { visitsOf, type Visit } from '@/books/programme/visits';
import { matching } from '@/books/search';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { ChoiceStrip } from '@/ui/fields/Choice';
import { SearchBox } from '@/ui/fields/TextField';
import { Stack } from '@/ui/Layout';
import { List } from '@/ui/List';
import { Scroll } from '@/ui/Scroll';
import { Heading, Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { BusinessCard } from './BusinessCard';
import { BusinessSheet } from './BusinessSheet';
import { GroupFigures, GroupSign } from './GroupFigures';
import { OverviewReports } from './OverviewReports';
import { describeVisits } from './wording';

/** Fewer businesses are found by eye. */
const SEARCH_FROM = 10;

interface Props {
  businesses: Business[];
  wide: boolean;
  onKeep: (businesses: Business[]) => unknown;
}

interface Worked extends Props {
  groups: Group[];
  visits: Visit[];
}

function Panes({ businesses, wide, onKeep, groups, visits }: Worked): ReactElement | null {
  const translator = useTranslator();
  const { t } = translator;
  const [currency, setCurrency] = useState<string>();
  const [part, setPart] = useState<'businesses' | 'group'>('businesses');
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState<Visit>();
  const group = groups.find((each) => each.currency === currency) ?? groups[0];
  if (!group) return null;
  const searching = visits.length >= SEARCH_FROM;

  const top = (
    <Stack gap="s">
      <GroupSign group={group} />
      {groups.length > 1 && (
        <ChoiceStrip
          label={t('settings.currency')}
          value={group.currency}
          options={groups.map((each) => ({ value: each.currency, label: each.currency }))}
          onChange={setCurrency}
          testID="overview-currency"
        />
      )}
      {!wide && (
        <ChoiceStrip
          label={t('overview.title')}
          value={part}
          options={[
            { value: 'businesses', label: t('overview.businessesTab') },
            { value: 'group', label: t('overview.groupTab') },
          ]}
          onChange={setPart}
          testID="overview"
        />
      )}
    </Stack>
  );
  const groupPane = (
    <View style={styles.pane}>
      <Scroll>
        {top}
        <GroupFigures key={group.currency} group={group} />
        <OverviewReports groups={groups} visits={visits} />
      </Scroll>
    </View>
  );
  const businessPane = (
    <List
      style={styles.pane}
      data={matching(visits, searching ? search : '', ({ business }) => business.name)}
      keyExtractor={({ business }) => business.bookId}
      renderItem={({ item }) => <BusinessCard visit={item} onPress={() => setOpened(item)} />}
      ListHeaderComponent={
        <Stack style={styles.header}>
          {!wide && top}
          <Heading type="strong" testID="to-visit">
            {describeVisits(translator, visits)}
          </Heading>
          {searching && <SearchBox value={search} onChange={setSearch} />}
        </Stack>
      }
      ListEmptyComponent={
        <Text colour="muted" style={styles.header}>
          {t('common.nothingFound')}
        </Text>
      }
    />
  );
  return (
    <View style={styles.panes}>
      {(wide || part === 'group') && groupPane}
      {(wide || part === 'businesses') && businessPane}
      {opened && (
        <BusinessSheet
          visit={opened}
          onClose={() => setOpened(undefined)}
          onRemove={() => {
            setOpened(undefined);
            onKeep(businesses.filter((business) => business !== opened.business));
          }}
        />
      )}
    </View>
  );
}

/** The sums are worked out here, so that nothing that the user taps or types does them again. */
export function OverviewBody(props: Props): ReactElement {
  const today = useToday();
  const { businesses } = props;
  return <Panes {...props} groups={groupsOf(businesses)} visits={visitsOf(businesses, today)} />;
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  header: { paddingHorizontal: space.l, paddingTop: space.xs },
});

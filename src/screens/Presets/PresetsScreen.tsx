import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { layout } from '../../components/Basics/layout';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { Pills } from '../../components/Form/Pills';
import { CardList } from '../../components/Page/CardList';
import { PageHeader } from '../../components/Page/PageHeader';
import { SearchField } from '../../components/Page/SearchField';
import { PresetRow } from '../../components/Preset/PresetRow';
import { PRESETS } from '../../core/presets/catalogue';
import { createPresetSearch } from '../../core/presets/search';
import { countText } from '../../core/wording/timers';
import type { PresetCategory } from '../../types/preset';
import { styles } from './PresetsScreen.styles';

const CATEGORIES: Record<PresetCategory, string> = {
  film: 'Film development',
  sport: 'Sport',
  reminder: 'Reminders',
  cooking: 'Cooking',
};

export const PresetsScreen = () => {
  const [category, setCategory] = useState<PresetCategory>('film');
  const [query, setQuery] = useState('');
  const search = useMemo(
    () =>
      createPresetSearch(
        PRESETS.filter(preset => preset.category === category),
      ),
    [category],
  );
  const found = useMemo(() => search(query), [search, query]);
  const isFilm = category === 'film';

  return (
    <View style={layout.fill}>
      <PageHeader
        title="Presets"
        subtitle={countText(found.length, 'ready-made timer')}
      />
      <SearchField
        label="Search presets"
        placeholder={isFilm ? 'Search film, developer, ISO' : undefined}
        value={query}
        onChange={setQuery}
      />
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.categories}
        >
          <Pills
            label="Category"
            options={CATEGORIES}
            value={category}
            onChange={chosen => {
              setCategory(chosen);
              setQuery('');
            }}
          />
        </ScrollView>
      </View>
      <CardList
        items={found}
        renderCard={preset => <PresetRow preset={preset} />}
        empty={
          <EmptyState
            icon={SearchX}
            title="No preset matches"
            hint={
              isFilm
                ? 'Try fewer words, such as “hp5 d76” or “ISO 400”.'
                : 'Try fewer or other words.'
            }
          />
        }
      />
    </View>
  );
};

import { useNavigation } from '@react-navigation/native';

import { AverageRatingLabel } from '../../components/AverageRatingLabel';
import { Badge } from '../../components/Badge';
import { HighlightedLabel } from '../../components/HighlightedLabel';
import { formatCount, formatRating, joinDetails, kindLabels } from '../../components/labels';
import { MonogramTile } from '../../components/MonogramTile';
import { ResultRow } from '../../components/ResultRow';
import type { TextRange } from '../../domain/highlight';
import type { RestaurantListing } from '../../domain/types';
import { useRelativeDates } from '../../hooks/TodayProvider';
import type { SearchResult } from './searchItems';

const noteFieldLabels: Record<SearchResult<'notes'>['field'], string | null> = {
  notes: null,
  worked: 'What worked',
  skip: 'What to skip',
  dishNote: 'Dish note',
};

interface RestaurantResultRowProps {
  restaurant: RestaurantListing;
  nameRanges?: TextRange[];
  areaRanges?: TextRange[];
}

export function RestaurantResultRow({
  restaurant,
  nameRanges = [],
  areaRanges = [],
}: RestaurantResultRowProps) {
  const navigation = useNavigation();
  const { id, name, kind, area, closed, averageRating } = restaurant;
  const isRated = averageRating !== null;
  return (
    <ResultRow
      labelParts={[
        name,
        joinDetails([kindLabels[kind], area]),
        closed && 'Closed',
        isRated && `${formatRating(averageRating)} stars`,
      ]}
      title={<HighlightedLabel text={name} ranges={nameRanges} />}
      caption={
        <>
          {kindLabels[kind]}
          {area !== null && ' · '}
          <HighlightedLabel text={area ?? ''} ranges={areaRanges} />
        </>
      }
      leading={<MonogramTile name={name} isSmall isMuted={closed} />}
      trailing={
        (closed || isRated) && (
          <>
            {closed && <Badge label="Closed" />}
            {isRated && <AverageRatingLabel averageRating={averageRating} />}
          </>
        )
      }
      onPress={() => navigation.navigate('RestaurantDetail', { restaurantId: id })}
    />
  );
}

export function PersonResultRow({ person }: { person: SearchResult<'people'> }) {
  const navigation = useNavigation();
  const details = formatCount(person.reviewCount, 'review');
  return (
    <ResultRow
      labelParts={[person.name, details]}
      title={<HighlightedLabel {...person.title} />}
      caption={details}
      leading={<MonogramTile name={person.name} isSmall isRound />}
      onPress={() => navigation.navigate('Person', { personKey: person.personKey })}
    />
  );
}

export function NoteResultRow({ note }: { note: SearchResult<'notes'> }) {
  const { formatVisitDate } = useRelativeDates();
  const navigation = useNavigation();
  const details = joinDetails([
    noteFieldLabels[note.field],
    note.restaurantName,
    formatVisitDate(note.visitDate),
  ]);
  return (
    <ResultRow
      labelParts={[note.title.text, details]}
      title={<HighlightedLabel {...note.title} />}
      titlePreset="body"
      caption={details}
      onPress={() => navigation.navigate('ReviewDetail', { reviewId: note.reviewId })}
    />
  );
}

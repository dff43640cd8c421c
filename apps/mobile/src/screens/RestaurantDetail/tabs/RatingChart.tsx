import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { STAR_VALUES } from '../../../components/StarRow';
import { computeMovingAverage } from '../../../domain/movingAverage';
import type { RestaurantStatistics } from '../../../hooks/restaurants';
import { useRelativeDates } from '../../../hooks/TodayProvider';
import { fonts, spacing, useColors } from '../../../theme';

const HEIGHT = 148;
const AXIS_WIDTH = 20;
const PLOT_INSET = 10;
const MAX_EXACT_POINT_COUNT = 16;
const TREND_RADIUS = 3;

interface Point {
  x: number;
  y: number;
}

function getRatingY(rating: number): number {
  return PLOT_INSET + ((5 - rating) / 4) * (HEIGHT - 2 * PLOT_INSET);
}

/** Each curve is level at both ends, so the line never overshoots a rating. */
function buildCurvePath(points: Point[]): string {
  return points
    .map(({ x, y }, index) => {
      const previous = points[index - 1];
      if (!previous) {
        return `M${x} ${y}`;
      }
      const middleX = (previous.x + x) / 2;
      return `C${middleX} ${previous.y} ${middleX} ${y} ${x} ${y}`;
    })
    .join('');
}

/** The second pass rounds off the steps that the first one leaves. */
function smoothRatings(ratings: number[]): number[] {
  return computeMovingAverage(computeMovingAverage(ratings, TREND_RADIUS), TREND_RADIUS);
}

function buildTrendPath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

/**
 * The ratings of two or more visits, oldest first, evenly spaced. A long history is drawn as dots
 * under a moving average, because a line through every rating would hide the trend.
 */
export function RatingChart({ history }: { history: RestaurantStatistics['ratingHistory'] }) {
  const { formatVisitDate } = useRelativeDates();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const left = AXIS_WIDTH + PLOT_INSET;
  const right = Math.max(left, width - PLOT_INSET);
  const buildPoints = (values: number[]) =>
    values.map((value, index) => ({
      x: left + ((right - left) * index) / (values.length - 1),
      y: getRatingY(value),
    }));
  const ratings = history.map(({ rating }) => rating);
  const points = buildPoints(ratings);
  const showsTrend = ratings.length > MAX_EXACT_POINT_COUNT;
  const curvePath = showsTrend
    ? buildTrendPath(buildPoints(smoothRatings(ratings)))
    : buildCurvePath(points);
  const dates = history.map(({ visitDate }) => formatVisitDate(visitDate));

  return (
    <View
      accessible
      role="img"
      aria-label={`Ratings, oldest first: ${ratings.join(', ')}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        <Defs>
          <LinearGradient id="ratingArea" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.primary} stopOpacity={0.22} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {STAR_VALUES.map((rating) => (
          <G key={rating} transform={`translate(0 ${getRatingY(rating)})`}>
            <Text y={4} fontFamily={fonts.medium} fontSize={12} fill={colors.textSecondary}>
              {rating}
            </Text>
            <Line x1={AXIS_WIDTH} x2="100%" stroke={colors.border} strokeDasharray="2 4" />
          </G>
        ))}
        {width > 0 && (
          <>
            <Path d={`${curvePath}V${HEIGHT}H${left}Z`} fill="url(#ratingArea)" />
            <G
              stroke={colors.primary}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              <Path d={curvePath} fill="none" />
              {points.map(({ x, y }, index) =>
                showsTrend ? (
                  <Circle
                    key={index}
                    cx={x}
                    cy={y}
                    r={2.5}
                    stroke="none"
                    fill={colors.primary}
                    opacity={0.4}
                  />
                ) : (
                  <Circle
                    key={index}
                    cx={x}
                    cy={y}
                    r={4.5}
                    fill={index === points.length - 1 ? colors.primary : colors.background}
                  />
                ),
              )}
            </G>
          </>
        )}
      </Svg>
      <View style={styles.dates}>
        <AppText preset="caption" color="textSecondary" style={styles.firstDate}>
          {dates[0]}
        </AppText>
        <AppText preset="caption" color="textSecondary" style={styles.lastDate}>
          {dates[dates.length - 1]}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dates: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
    marginLeft: AXIS_WIDTH,
    marginTop: spacing.xs,
  },
  firstDate: { flexShrink: 1 },
  lastDate: { textAlign: 'right' },
});

import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReverseGeocodeQuery } from '../../../api/geocoding';
import { GradientHeader } from '../../../components/GradientHeader';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { MIN_TARGET_SIZE } from '../../../theme';
import { queryChanged } from '../discoverSearchSlice';

const DEBOUNCE_DELAY_MS = 300;
const MAX_HEADER_FONT_SCALE = 1.3;

interface DiscoverHeaderProps {
  hasLocationProblem: boolean;
  isMapShown: boolean;
  /** Absent while there is no origin to centre a map on. */
  onToggleMap?(): void;
}

function OriginButton({ hasLocationProblem }: Pick<DiscoverHeaderProps, 'hasLocationProblem'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const position = useAppSelector(state => state.discoverSearch.position);
  const typedOrigin = useAppSelector(state => state.preferences.typedOrigin);
  const { currentData: positionName } = useReverseGeocodeQuery(position && !typedOrigin ? position : skipToken);
  const defaultLabel = t(hasLocationProblem ? 'discover.header.noOrigin' : 'discover.header.currentPosition');
  const label = typedOrigin?.label ?? positionName?.label ?? defaultLabel;

  return (
    <Touchable
      aria-label={t('discover.header.changeOrigin', { place: label })}
      onPress={() => navigation.navigate('OriginSearch')}
      style={styles.originButton}
    >
      <Text variant="caption" color="onGradient" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {t('discover.header.caption')}
      </Text>
      <Row gap="xs">
        <Text variant="title" color="onGradient" numberOfLines={1} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {label}
        </Text>
        <Icon name="chevron-down" size={24} color="onGradient" />
      </Row>
    </Touchable>
  );
}

/** Keeps the typed text to itself, so that a keystroke renders nothing else. */
function DishSearchField(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS);

  useEffect(() => {
    dispatch(queryChanged(query));
  }, [dispatch, query]);

  return (
    <SearchField
      label={t('discover.header.search')}
      value={text}
      onChangeText={setText}
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
    />
  );
}

export function DiscoverHeader({ hasLocationProblem, isMapShown, onToggleMap }: DiscoverHeaderProps): ReactElement {
  const { t } = useTranslation();
  const queryResetCount = useAppSelector(state => state.discoverSearch.queryResetCount);
  return (
    <GradientHeader>
      <Row justify="space-between" gap="md">
        <OriginButton hasLocationProblem={hasLocationProblem} />
        {onToggleMap && (
          <IconButton
            variant="floating"
            icon={isMapShown ? 'format-list-bulleted' : 'map-outline'}
            label={t(isMapShown ? 'discover.header.showList' : 'discover.header.showMap')}
            onPress={onToggleMap}
          />
        )}
      </Row>
      {!hasLocationProblem && <DishSearchField key={queryResetCount} />}
    </GradientHeader>
  );
}

const styles = StyleSheet.create({ originButton: { flexShrink: 1, minHeight: MIN_TARGET_SIZE } });

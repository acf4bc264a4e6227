import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { SEVERITY_INK, severityColour, useTheme } from '@/src/theme';
import { AppText } from './AppText';

/** A severity's colour with its numeral. */
export function SeverityBadge({
  severity,
  size = 28,
}: {
  severity: number;
  size?: number;
}): ReactNode {
  const { t } = useTranslation();
  const { strongEdge } = useTheme();
  const fontSize = Math.max(12, Math.round(size * 0.54));
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.severityOf', { severity })}
      style={[styles.badge, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle
          cx={size / 2}
          cy={size / 2}
          r={size / 2 - 0.5}
          fill={severityColour(severity)}
          stroke={strongEdge}
        />
      </Svg>
      <AppText
        variant="strong"
        allowFontScaling={false}
        style={{ color: SEVERITY_INK, fontSize, lineHeight: size }}
      >
        {severity}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });

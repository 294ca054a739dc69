import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '@/components/ui/Typography';

const ORANGE = '#f7941d';
const BLACK = '#111111';

/** The UN number as a vehicle displays it. Its colours are the same in both themes. */
export function OrangePlate({ unNumber, width = 80 }: { unNumber: string; width?: number }): ReactElement {
  return (
    <View accessible role="img" aria-label={`UN ${unNumber}`} style={[styles.plate, { width, height: width * 0.65 }]}>
      <Typography variant="heading" allowFontScaling={false} style={{ color: BLACK, fontSize: width * 0.27 }}>
        {unNumber}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: 6,
    borderColor: BLACK,
    backgroundColor: ORANGE,
  },
});

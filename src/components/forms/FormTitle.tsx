import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common';

export function FormTitle({ title, hint }: { title: string; hint?: string }): ReactElement {
  return (
    <View>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {hint ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
  );
}

import { useMemo } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Basics/Button';
import { Card } from '../../components/Basics/Card';
import { Label } from '../../components/Basics/Label';
import { layout } from '../../components/Basics/layout';
import { Notice } from '../../components/Feedback/Notice';
import { IntervalList } from '../../components/Interval/IntervalList';
import { Page } from '../../components/Page/Page';
import { timerFrom } from '../../core/timers/create';
import { summaryText } from '../../core/wording/timers';
import { useAddToLibrary } from '../../hooks/useAddToLibrary';
import type { ScreenProps } from '../../navigation/routes';

export const ImportPreviewScreen = ({
  navigation,
  route,
}: ScreenProps<'ImportPreview'>) => {
  const { blueprint, warnings } = route.params;
  const timer = useMemo(() => timerFrom(blueprint), [blueprint]);
  const { add, writeError } = useAddToLibrary(timer);

  return (
    <Page
      title="Import Preview"
      footerError={writeError}
      footer={
        <View style={layout.wrap}>
          <Button
            label="Cancel"
            style={layout.grow}
            onPress={navigation.goBack}
          />
          <Button
            label="Accept"
            look="primary"
            style={layout.grow}
            onPress={add}
          />
        </View>
      }
    >
      <Card edge={timer.color}>
        <Label type="section">{timer.name}</Label>
        <Label ink="muted">{summaryText(timer)}</Label>
      </Card>
      {warnings.length > 0 && <Notice text={warnings.join('\n')} />}
      <IntervalList timer={timer} />
    </Page>
  );
};

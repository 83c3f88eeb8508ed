import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/core/components/card';
import { IconBadge } from '@/core/components/icon-badge';
import { SwitchRow } from '@/core/components/switch-row';
import { useTranslate } from '@/core/i18n/use-translate';
import { goBack } from '@/core/navigation/go-back';
import { NotificationHost } from '@/core/notifications/notification-host';
import { createStyles } from '@/core/theme/create-styles';
import { useLocationState } from '@/features/location/presentation/location-context';
import { useIsPremium } from '@/features/subscription/presentation/subscription-context';

import { LabelInput } from '../../components/label-input';
import { MapSheet } from '../../components/map-sheet';
import { RadiusField } from '../../components/radius-field';
import { SwatchPicker } from '../../components/swatch-picker';
import { CenterCard } from './_center-card';
import { EditorHeader } from './_editor-header';
import { useCircleForm } from './_use-circle-form';
import { useDraftPreview } from './_use-draft-preview';
import { useEditorExit } from './_use-editor-exit';
import type { EditorSubject } from './_use-editor-subject';

export function EditorForm({
  subject,
}: {
  readonly subject: EditorSubject;
}): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const isPremium = useIsPremium();
  const isLocating = useLocationState((state) => state.isLocating);
  const insets = useSafeAreaInsets();
  const form = useCircleForm(subject);
  const { draft, validation, isDirty, updateDraft } = form;
  const { circle } = validation;
  const cameraTarget = useDraftPreview(circle, subject.openingCamera.zoom);
  const { saveCircle, confirmDiscard } = useEditorExit(subject);
  const [scrollAnchor, setScrollAnchor] = useState<'start' | 'end'>('start');
  const title = t(`editor.${subject.mode}Title`);

  return (
    // The sheet fits the space above the keyboard, with Save in its fixed header.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={styles.screen}>
        <MapSheet
          isForm
          label={title}
          header={
            <EditorHeader
              title={title}
              onCancel={goBack}
              onSave={
                circle && !isLocating ? () => saveCircle(circle) : undefined
              }
            />
          }
          cameraTarget={cameraTarget}
          scrollAnchor={scrollAnchor}

          onClose={isDirty ? () => void confirmDiscard() : goBack}
        >
          <Card isPadded>
            <RadiusField
              text={draft.radiusText}
              unit={draft.unit}
              result={validation.radius}
              onChangeText={(radiusText) => updateDraft({ radiusText })}
              onChangeUnit={(unit) => updateDraft({ unit })}
              onFocus={() => setScrollAnchor('start')}
            />
          </Card>
          <Card>
            <LabelInput
              value={draft.label}
              onChangeText={(label) => updateDraft({ label })}
              onFocus={() => setScrollAnchor('start')}
            />
          </Card>
          <Card style={styles.swatches}>
            <SwatchPicker
              value={draft.color}
              onChange={(color) => updateDraft({ color })}
            />
          </Card>
          <CenterCard form={form} onActivate={() => setScrollAnchor('end')} />
          <Card>
            <SwitchRow
              label={t('editor.follow')}
              value={draft.followsLocation}
              isLocked={!isPremium}
              leading={<IconBadge icon={Navigation} size="badgeSmall" />}
              onChange={(value) => void form.setFollowsLocation(value)}
            />
          </Card>
        </MapSheet>
        <NotificationHost bottomOffset={insets.bottom} />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  screen: { flex: 1 },
  swatches: { padding: spacing.sm },
}));

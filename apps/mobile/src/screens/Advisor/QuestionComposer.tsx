import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { ChipRow } from '../../components/ChipRow';
import { ChoiceChip } from '../../components/ChoiceChip';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { PressableArea } from '../../components/PressableArea';
import { MAX_QUESTION_LENGTH } from '../../domain/limits';
import { createThemedStyles, radii, spacing, useIsLargeText } from '../../theme';

const MIN_COUNTED_LENGTH = MAX_QUESTION_LENGTH - 100;
const INPUT_LABEL = 'Ask about your meals';

interface QuestionComposerProps {
  suggestedQuestions: string[];
  isDisabled: boolean;
  /** While an answer is pending, the next question can be typed or chosen, but not sent. */
  isBusy: boolean;
  onAsk: (question: string) => void;
}

export function QuestionComposer({
  suggestedQuestions,
  isDisabled,
  isBusy,
  onAsk,
}: QuestionComposerProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  // The input has no `maxLength`, which would cut pasted text without a message.
  const [text, setText] = useState('');
  const question = text.trim();
  const isTooLong = question.length > MAX_QUESTION_LENGTH;
  const canSend = question !== '' && !isTooLong && !isDisabled && !isBusy;

  function sendQuestion(sentQuestion: string) {
    Keyboard.dismiss();
    setText('');
    onAsk(sentQuestion);
  }

  return (
    <View style={styles.composer}>
      {question === '' && suggestedQuestions.length > 0 && (
        <ChipRow isScrollable>
          {suggestedQuestions.map((suggestion) => (
            <ChoiceChip
              key={suggestion}
              label={suggestion}
              onPress={() => (isBusy ? setText(suggestion) : sendQuestion(suggestion))}
            />
          ))}
        </ChipRow>
      )}
      {question.length >= MIN_COUNTED_LENGTH && (
        <View style={styles.limit}>
          {isTooLong && <FieldError message="Too long to send" />}
          <AppText
            preset="barCaption"
            color={isTooLong ? 'errorText' : 'textSecondary'}
            style={styles.counter}
          >
            {question.length}/{MAX_QUESTION_LENGTH}
          </AppText>
        </View>
      )}
      <View
        style={[styles.field, isLargeText && styles.largeField, isTooLong && styles.invalidField]}
      >
        <AppTextInput
          label={INPUT_LABEL}
          placeholder={isLargeText ? 'Ask' : INPUT_LABEL}
          multiline
          enterKeyHint="send"
          submitBehavior="submit"
          readOnly={isDisabled}
          aria-disabled={isDisabled}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => canSend && sendQuestion(question)}
          style={[styles.input, isDisabled && styles.disabledInput]}
        />
        <PressableArea
          label="Send"
          disabled={!canSend}
          onPress={() => sendQuestion(question)}
          style={styles.sendButton}
        >
          <View style={styles.sendCircle}>
            <Icon name="arrowUp" color="onPrimary" maxScale={1} />
          </View>
        </PressableArea>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: { paddingTop: spacing.xs },
  limit: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
  },
  counter: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
  field: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginHorizontal: spacing.gutter,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    padding: 1,
    paddingLeft: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  largeField: { alignItems: 'center', paddingRight: spacing.sm },
  invalidField: { borderColor: colors.errorText },
  input: { flex: 1, maxHeight: 116, paddingTop: spacing.md, paddingBottom: spacing.md },
  disabledInput: { opacity: 0.5 },
  sendButton: { alignItems: 'center' },
  sendCircle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));

import { useIsFocused } from 'expo-router';
import { closeQuestion, useQuestions } from './asking';
import { ProductQuestionSheet } from './ProductQuestionSheet';
import { UnknownCodeSheet } from './UnknownCodeSheet';

function FirstQuestion() {
  const [question] = useQuestions();
  if (!useIsFocused() || !question) return null;
  const onClose = () => closeQuestion(question.id);
  return 'item' in question ? (
    <ProductQuestionSheet key={question.id} {...question} onClose={onClose} />
  ) : (
    <UnknownCodeSheet key={question.id} {...question} onClose={onClose} />
  );
}

/** Asks for a weight or a price, for one item at a time. */
export const Questions = () => (useQuestions(({ length }) => length > 0) ? <FirstQuestion /> : null);

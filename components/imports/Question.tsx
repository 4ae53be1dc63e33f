import {
  importYearSchema,
  numberIn,
  type ImportAnswers,
  type ImportQuestion,
} from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { Card } from '@/components/layout';
import { Chip, ChoiceChips, Labelled } from '@/components/shared';
import { DateField } from '@/components/shared/DateField';
import { Input } from '@/components/ui';

interface QuestionProps {
  question: ImportQuestion;
  answers: ImportAnswers;
  onAnswer: (answers: ImportAnswers) => void;
}

const ORDERS = [
  { value: 'dmy', label: 'Day first' },
  { value: 'mdy', label: 'Month first' },
] as const;

function OrderQuestion({ question, answers, onAnswer }: QuestionProps): ReactElement {
  return (
    <ChoiceChips
      label={question.text}
      options={ORDERS}
      value={answers.dates}
      onChange={(dates) => onAnswer({ dates })}
    />
  );
}

function YearQuestion({ question, answers, onAnswer }: QuestionProps): ReactElement {
  const [typed, setTyped] = useState(String(answers.year ?? ''));
  const problem = importYearSchema.safeParse(numberIn(typed)).error?.issues[0]?.message;
  return (
    <Labelled label={question.text} error={typed.length === 4 ? problem : null}>
      <Input
        aria-label={question.text}
        inputMode="numeric"
        maxLength={4}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          const year = importYearSchema.safeParse(numberIn(text)).data;
          if (year !== answers.year) onAnswer({ year });
        }}
      />
    </Labelled>
  );
}

function UndatedQuestion({ question, answers, onAnswer }: QuestionProps): ReactElement {
  const isAbove = answers.undated === 'above';
  return (
    <>
      <DateField
        label={question.text}
        value={isAbove ? '' : (answers.undated ?? '')}
        onChange={(date) => onAnswer({ undated: date || undefined })}
      />
      {question.hasDatesAbove && (
        <Chip
          label="On the date above each"
          checked={isAbove}
          onPress={() => onAnswer({ undated: isAbove ? undefined : 'above' })}
        />
      )}
    </>
  );
}

const FIELDS = { dates: OrderQuestion, year: YearQuestion, undated: UndatedQuestion };

export function Question(props: QuestionProps): ReactElement {
  const Field = FIELDS[props.question.id];
  return (
    <Card>
      <Field {...props} />
    </Card>
  );
}

import { useLingui } from '@lingui/react/macro';
import { keepPreviousData, skipToken } from '@tanstack/react-query';
import { useState } from 'react';
import { GB } from '../../model/basics';
import { api, type Outputs } from '../api/client';
import { Button, Row, Text, useLayout, useOpenSheet } from '../design';
import { typedGigabytes } from '../language/typed-number';
import { useFormat } from '../language/use-format';
import { useGo } from '../navigation/use-go';
import { PlanSheet } from '../plan/plan-sheet';
import { useScanConfirmation } from '../plan/use-plan';
import { CATEGORY_NAMES } from '../words/categories';
import { dotted, itemsText } from '../words/counts';
import { useProblemText } from '../words/use-problem-text';
import { AmountField } from './amount-field';
import { firstAmount } from './amounts';
import { CATEGORY_PAGES } from './category-pages';

const MOST_GB = 100_000;

/** "I need N GB": drafts a plan that reaches the amount. It never runs it. */
export function Need({ totals }: { totals: NonNullable<Outputs['findings']['reclaimable']> }) {
  const { t } = useLingui();
  const { isWide } = useLayout();
  const format = useFormat();
  const go = useGo();
  const problemText = useProblemText();
  const openSheet = useOpenSheet();
  const askOrTell = useScanConfirmation();
  const [typed, setTyped] = useState<string>();
  const text = typed ?? format.decimal(firstAmount(totals.low.bytes || totals.bytes));
  const amount = typedGigabytes(text);
  const isValid = amount > 0 && amount <= MOST_GB;
  const { data, error, isPlaceholderData } = api.findings.suggest.useQuery(
    isValid ? { bytes: Math.ceil(amount * GB) } : skipToken,
    { placeholderData: keepPreviousData },
  );
  const suggestion = isValid ? data : undefined;
  const draft = api.plan.add.useMutation({
    onSuccess: () => openSheet(PlanSheet, {}),
    onError: (error, input): void => askOrTell(error, () => draft.mutate(input)),
  });

  const most = format.count(MOST_GB);
  const what = suggestion && dotted(t(itemsText(suggestion.count)), format.size(suggestion.bytes));
  const outlook = () => {
    if (!isValid) return t`Enter a number of gigabytes, up to ${most}.`;
    if (!suggestion) return error ? problemText(error) : '';
    if (suggestion.count === 0) return t`Nothing can be suggested without a closer look.`;
    const missing = format.size(suggestion.missingBytes);
    if (!suggestion.isEnough)
      return t`Only what can be got again is suggested: ${what}. Look for the other ${missing} in:`;
    return suggestion.maxRisk === 'low'
      ? t`Low-risk items alone cover it: ${what}, oldest first.`
      : t`It takes medium-risk items too: ${what}.`;
  };
  const leftOut = suggestion?.leftOut;
  const heldBack = totals.categories.find((source) => source.heldBack.count > 0);
  return (
    <>
      <Row wrap gap={10} style={{ minHeight: isWide ? 54 : 44, alignContent: 'center' }}>
        <Text variant={isWide ? 'heading' : 'body'} aria-hidden>
          {t({ message: 'I need', comment: 'The label of a field for an amount of space' })}
        </Text>
        <AmountField text={text} onChange={setTyped} />
        <Text variant={isWide ? 'heading' : 'body'} aria-hidden>{t`GB`}</Text>
        <Button
          kind={isWide ? 'secondary' : 'link'}
          chevron={!isWide}
          label={t`Suggest a plan`}
          disabled={!suggestion?.count}
          busy={draft.isPending || (isValid && isPlaceholderData)}
          onPress={() => suggestion && draft.mutate({ nodeIds: suggestion.ids })}
          style={{ marginStart: 'auto' }}
        />
      </Row>
      <Text variant={isWide ? 'body' : 'caption'} color="text2" aria-live="polite">
        {outlook()}
      </Text>
      {suggestion && !suggestion.isEnough && (
        <Row wrap style={{ columnGap: 20 }}>
          {leftOut && (
            <Button
              kind="link"
              chevron
              label={dotted(t(CATEGORY_NAMES[leftOut.category]), format.size(leftOut.bytes))}
              onPress={() => go(CATEGORY_PAGES[leftOut.category])}
            />
          )}
          {heldBack && (
            <Button
              kind="link"
              chevron
              label={t`Recently used build data`}
              onPress={() => go(CATEGORY_PAGES[heldBack.category], { risk: 'high' })}
            />
          )}
          <Button kind="link" chevron label={t`Largest files`} onPress={() => go('largeFiles')} />
        </Row>
      )}
    </>
  );
}

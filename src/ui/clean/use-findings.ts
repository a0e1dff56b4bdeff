import { useNavigation, CommonActions } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import * as v from 'valibot';
import type { Ecosystem } from '../../model/cleanup-profile';
import { Risk } from '../../model/risk';
import { api, type Inputs, type Outputs } from '../api/client';
import { usePageParams } from '../navigation/use-go';

export type Filter = Inputs['findings']['list'];
export type Group = Outputs['findings']['list']['ecosystems'][number];
export type RiskGroup = Group['risks'][number];
export type ProfileCard = RiskGroup['cards'][number];
export type FindingRow = Outputs['findings']['rows']['items'][number];
export type Findings = ReturnType<typeof useFindings>;

/** One category's findings down to their cards, with the choices that narrow and order them. */
export function useFindings(category: Filter['category']) {
  const navigation = useNavigation();
  const { risk } = usePageParams();
  const [minAgeDays, setMinAgeDays] = useState(0);
  const [sort, setSort] = useState<Filter['sort']>('size');
  const [chosen, choose] = useState<Ecosystem>();
  const filter = { category, minAgeDays, sort, risk: v.is(Risk, risk) ? risk : undefined };
  const list = api.findings.list.useQuery(filter, { placeholderData: keepPreviousData });
  const groups = list.data?.ecosystems ?? [];

  function showAll() {
    setMinAgeDays(0);
    navigation.dispatch(CommonActions.replaceParams({}));
  }

  return {
    list,
    groups,
    group: groups.find(({ ecosystem }) => ecosystem === chosen) ?? groups.at(0),
    filter,
    isFiltered: minAgeDays > 0 || filter.risk !== undefined,
    choose,
    setMinAgeDays,
    setSort,
    showAll,
  };
}

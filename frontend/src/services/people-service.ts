import type { ListedPerson, Report, ReportInput } from '@carpool/common';
import { api } from './api';

export type PeopleList = 'trusted' | 'blocks';

export interface Listing {
  list: PeopleList;
  userId: string;
  isListed: boolean;
}

export function fetchPeople(list: PeopleList): Promise<ListedPerson[]> {
  return api.getAll(`/${list}`);
}

export function setListed({
  list,
  userId,
  isListed,
}: Listing): Promise<unknown> {
  const path = `/${list}/${userId}`;
  return isListed ? api.put(path) : api.delete(path);
}

export function sendReport(report: ReportInput, key: string): Promise<Report> {
  return api.post('/reports', report, key);
}

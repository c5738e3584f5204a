import type { Circle, Invitation, CircleMember, Page } from '@carpool/common';
import { api } from './api';

export interface Membership {
  circleId: string;
  userId: string;
}

export function fetchCircles(): Promise<Circle[]> {
  return api.getAll('/circles');
}

export function fetchMembers(
  id: string,
  cursor?: string,
): Promise<Page<CircleMember>> {
  return api.get(`/circles/${id}/members`, { cursor });
}

/** Without an id, it creates one. */
export function saveCircle(
  { id, name }: { id?: string; name: string },
  key: string,
): Promise<Circle> {
  return id
    ? api.patch(`/circles/${id}`, { name })
    : api.post('/circles', { name }, key);
}

export function lookUpInvite(inviteCode: string): Promise<Invitation> {
  return api.post('/circles/look-up', { inviteCode });
}

export function joinCircle(inviteCode: string): Promise<Circle> {
  return api.post('/circles/join', { inviteCode });
}

export function renewInviteCode(id: string, key: string): Promise<Circle> {
  return api.post(`/circles/${id}/renew-code`, {}, key);
}

/** With your own id, you leave. */
export function removeMember({ circleId, userId }: Membership): Promise<void> {
  return api.delete(`/circles/${circleId}/members/${userId}`);
}

export function deleteCircle(id: string): Promise<void> {
  return api.delete(`/circles/${id}`);
}

import type {Schemas} from '@/shared/api/apiTypes';

export type OnboardingTopic = keyof Schemas['Onboarding'];

export const ONBOARDING_TOPICS: OnboardingTopic[] = [
  'app',
  'handling',
  'handoff',
];

export function countDoneTopics({onboarding}: Schemas['Station']): number {
  return ONBOARDING_TOPICS.filter(topic => onboarding[topic]).length;
}

export function isOnboardingComplete(station: Schemas['Station']): boolean {
  return (
    countDoneTopics(station) === ONBOARDING_TOPICS.length &&
    station.kitStatus === 'delivered'
  );
}

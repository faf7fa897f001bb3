import { tzOffset } from '@date-fns/tz';
import { DAY, HOUR, MINUTE } from '@sunberth/core/clock';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const SUNRISE_H = 6;
const SUNSET_H = 19.5;

/** A moment by the wall clock where the rig stands, in milliseconds. */
export type LocalTime = number;

export const toLocalTime = (at: number, zone: string): LocalTime =>
  at + tzOffset(zone, new Date(at)) * MINUTE;
export const hourOf = (time: LocalTime) => (time % DAY) / HOUR;
export const dayOf = (time: LocalTime) => Math.floor(time / DAY);

/** From 0 to 1, and always the same for one seed, so that every start tells the same past. */
export function chance(seed: number) {
  // Neighbouring seeds start this generator alike, so they are spread first.
  const generator = xoroshiro128plus(Math.imul(seed, 0x9e3779b1));
  generator.unsafeNext();
  generator.unsafeNext();
  return unsafeUniformIntDistribution(0, 1000, generator) / 1000;
}

/** The share of the panels' peak power that the sun gives under a clear sky. */
export function clearSky(time: LocalTime) {
  const progress = (hourOf(time) - SUNRISE_H) / (SUNSET_H - SUNRISE_H);
  return progress > 0 && progress < 1 ? Math.sin(progress * Math.PI) ** 1.5 : 0;
}

/** The share of light that the clouds let through. Three days in eleven are overcast. */
export function throughClouds(time: LocalTime) {
  const overcast = [2, 6, 7].includes(dayOf(time) % 11);
  const cloud = time / (40 * MINUTE);
  const blend = cloud % 1;
  const shade = chance(Math.floor(cloud)) * (1 - blend) + chance(Math.ceil(cloud)) * blend;
  return overcast ? 0.42 - 0.25 * shade : 1 - 0.3 * shade ** 3;
}

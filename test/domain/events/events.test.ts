import { describe, expect, it } from 'vitest';
import { check } from '@domain/api/problem';
import { eventDetails } from '@domain/events/event';
import { concernsCubans, noticeCategory } from '@domain/events/notices';

describe('notices', () => {
  it.each([
    ['Cuban Assets Control Regulations', 'economy'],
    ['Updating the Cuba Restricted List', 'economy'],
    ['Changes to the Family Reunification Parole Process for Cubans', 'migration'],
    ['Litigation update on CHNV parole', 'migration'],
    ['Immigrant visa interviews in Havana, Cuba', 'migration'],
    ['Determination on the Government of Cuba', 'politics'],
  ])('keeps "%s" under %s', (title, category) => {
    expect(concernsCubans(title)).toBe(true);
    expect(noticeCategory(title)).toBe(category);
  });

  it.each([
    'Safety zone for scuba divers',
    'Business incubator grants',
    'Flood hazard determinations: Town of Cuba',
    'Disaster declaration for Cuba, Missouri and Havana, IL',
  ])('leaves out "%s"', (title) => {
    expect(concernsCubans(title)).toBe(false);
  });
});

describe('an event', () => {
  const typed = {
    title: '  Feria   del libro ',
    day: '2027-02-01',
    category: 'culture',
    place: '',
    url: 'example.org/feria',
  };

  it('is tidied as it is read', () => {
    expect(check(eventDetails, typed).value).toMatchObject({
      title: 'Feria del libro',
      url: 'https://example.org/feria',
    });
  });

  it.each([
    ['url', 'javascript:alert(1)', 'addressNotWeb'],
    ['day', '2027-02-30', 'invalid'],
    ['title', ' ', 'required'],
    ['category', 'sports', 'invalid'],
  ])('refuses the %s "%s"', (field, value, reason) => {
    expect(check(eventDetails, { ...typed, [field]: value }).problems).toMatchObject([
      { field, reason },
    ]);
  });
});

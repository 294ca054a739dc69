import { en } from '@/locales/en';
import { findFeatureText } from '@/locales/i18n';
import { tr } from '@/locales/tr';
import specification from '@/server/openapi.json';

const { ErrorCode, FeedRecords, NotificationCategory } = specification.components.schemas;

it('has a text for every error code of the API', () => {
  expect(ErrorCode.enum.filter((code) => !findFeatureText(`errors.${code}`))).toEqual([]);
});

it('has a name for every record type of the API', () => {
  expect(Object.keys(FeedRecords.properties).filter((type) => !findFeatureText(`records.${type}.name`))).toEqual([]);
});

it('has a label for every notification category of the API', () => {
  expect(NotificationCategory.enum.filter((name) => !findFeatureText(`notificationCategories.${name}`))).toEqual([]);
});

it('spells U-ETDS with the no-break hyphen U+2011', () => {
  expect(JSON.stringify([en, tr]).match(/[^"]*U-ETDS[^"]*/g)).toBeNull();
});

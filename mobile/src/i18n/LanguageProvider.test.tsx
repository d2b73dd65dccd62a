import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { chooseLanguage, usePreferences } from '@/stores/preferences';
import { LanguageProvider, useFormat } from '.';

const mockDevice = { tags: ['en-US'], calendar: {}, listeners: new Set() };

jest.mock('expo-localization/build/ExpoLocalization', () => {
  const listen = (listener) => {
    mockDevice.listeners.add(listener);
    return { remove: () => mockDevice.listeners.delete(listener) };
  };
  return {
    __esModule: true,
    default: {
      getLocales: () => mockDevice.tags.map((tag) => ({ languageTag: tag, regionCode: tag.split('-')[1] ?? null })),
      getCalendars: () => [mockDevice.calendar],
    },
    addLocaleListener: listen,
    addCalendarListener: listen,
    removeSubscription: (subscription) => subscription.remove(),
  };
});

const SAVE = { en: 'Save', ko: '저장', ja: '保存' };
let frames, mounts;

function Probe() {
  const { t } = useTranslation();
  const f = useFormat();
  useState(() => (mounts += 1));
  frames.push(t('common.save'));
  return (
    <>
      <Text>{t('common.save')}</Text>
      <Text>{f.fullDate('2027-03-05')}</Text>
      <Text>{f.time('19:12')}</Text>
      <Text testID="first-weekday">{f.calendar.firstWeekday}</Text>
    </>
  );
}

/** Starts the app as after a restart: nothing in memory, and the preferences still to be read. */
async function launch(tags, stored) {
  Object.assign(mockDevice, { tags, calendar: { uses24hourClock: false, firstWeekday: 1 } });
  [frames, mounts] = [[], 0];
  usePreferences.setState({ loaded: false, language: null });
  await AsyncStorage.setItem('preferences', stored ?? 'null');
  render(<Probe />, { wrapper: LanguageProvider });
  await act(() => usePreferences.persist.rehydrate());
}

const storing = (language) => JSON.stringify({ state: { language }, version: 0 });
const changeDevice = (changes) =>
  act(() => {
    Object.assign(mockDevice, changes);
    mockDevice.listeners.forEach((listener) => listener());
  });

describe.each([
  [['ko-JP'], 'ko'],
  [['ja'], 'ja'],
  [['en-GB', 'ja'], 'en'],
  [['zh-CN', 'ko-KR'], 'ko'],
  [['kok-IN'], 'en'],
  [['jam'], 'en'],
  [['zh-Hans-JP'], 'en'],
  [['hu-HU'], 'en'],
])('a device set to %j', (tags, language) => {
  test(`shows ${language} from the first frame`, async () => {
    await launch(tags);
    expect([...new Set(frames)]).toEqual([SAVE[language]]);
  });

  test.each(['ko', 'en', 'ja'])('shows an override of %s from the first frame', async (override) => {
    await launch(tags, storing(override));
    expect([...new Set(frames)]).toEqual([SAVE[override]]);
  });
});

test('a change of device language applies while the app runs, and keeps the screen', async () => {
  await launch(['en-US']);
  changeDevice({ tags: ['ja-JP'] });
  expect(screen.getByText('保存')).toBeTruthy();
  expect(screen.getByText('2027年3月5日')).toBeTruthy();
  expect(mounts).toBe(1);
});

test("dates follow a change of the device's region, clock and first weekday", async () => {
  await launch(['en-US']);
  expect(screen.getByText('7:12 PM')).toBeTruthy();
  changeDevice({ tags: ['en-GB'], calendar: { uses24hourClock: true, firstWeekday: 2 } });
  expect(screen.getByText('5 Mar 2027')).toBeTruthy();
  expect(screen.getByText('19:12')).toBeTruthy();
  expect(screen.getByTestId('first-weekday')).toHaveTextContent('1');
});

test("a per-app language wins over the device's, and keeps the device's region", async () => {
  await launch(['en', 'ja-GB']);
  expect(screen.getByText('5 Mar 2027')).toBeTruthy();
});

test('an override applies at once, outlasts a device change and a restart, and can be taken back', async () => {
  await launch(['en-US']);
  await act(async () => chooseLanguage('ko'));
  changeDevice({ tags: ['ja-JP'] });
  expect(screen.getByText('저장')).toBeTruthy();

  const stored = await AsyncStorage.getItem('preferences');
  screen.unmount();
  await launch(['ja-JP'], stored);
  expect(screen.getByText('저장')).toBeTruthy();
  await act(async () => chooseLanguage(null));
  expect(screen.getByText('保存')).toBeTruthy();
});

test.each(['{broken', storing('fr')])('stored preferences of %s fall back to the device language', async (stored) => {
  await launch(['ko-KR'], stored);
  expect(screen.getByText('저장')).toBeTruthy();
});

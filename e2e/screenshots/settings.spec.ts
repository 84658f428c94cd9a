import { createAccount } from '../support/account';
import { openSignedInApp } from '../support/device';
import { setControls } from '../support/preview';
import { test } from './fixtures';
import { createSampleRegister, LONG_NOTICE } from './sample-data';

test('settings without a plan or notifications', async ({ app, page }) => {
  await openSignedInApp(page, await createAccount());
  await app.pressButton(app.t('settings.header'));
  await app.saveScreenshots('settings-trial', app.t('notifications.deniedTitle'));
});

test('settings', async ({ app, page }) => {
  const { t } = app;
  const account = await createSampleRegister();
  await account.httpClient.put('/business', {
    ...account.business,
    privacyNoticeText: LONG_NOTICE.slice(0, 212),
  });
  await setControls(page, { notificationPermission: 'granted' });
  await openSignedInApp(page, account);
  await app.pressButton(t('settings.header'));
  await app.saveScreenshots('settings', t('settings.preferences'));

  for (const name of ['warnDays', 'language', 'appearance', 'signOut'] as const) {
    await app.pressRow(t(`settings.${name}`));
    await app.saveScreenshots(`settings-${name}`);
    await app.dismissSheet();
  }

  await app.pressRow(t('signInCode.label'));
  await app.saveScreenshots('settings-code', t('signInCode.replace'));
  await app.pressButton(t('signInCode.replace'));
  await app.saveScreenshots('settings-code-replace-prompt', t('signInCode.replaceMessage'));
  await app.dismissSheet();

  await app.pressRow(account.business.name);
  await app.saveScreenshots('settings-business', t('business.name'));
  await app.pressButton(t('common.back'));

  await app.pressRow(t('settings.deleteBusiness'));
  await app.saveScreenshots('settings-delete', t('settings.deleteTitle'));
  await page.getByRole('textbox').fill(account.business.name);
  await app.saveScreenshots('settings-delete-typed');
  await app.pressButton(t('common.back'));

  await app.pressRow(t('notice.label'));
  await app.saveScreenshots('notice-editor', t('notice.hint'));
  await app.pressRow(t('notice.earlierVersions'));
  await app.saveScreenshots('notice-editor-versions');
});

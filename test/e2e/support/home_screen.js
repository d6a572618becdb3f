import {expect} from '@playwright/test';

import {getButton, waitForApp} from './app';

/**
 * Opens the home screen beside the app and returns the app's frame. They share
 * a page because Chromium throttles a background tab, and its captures with it.
 */
export async function openWorkbench(page) {
  await page.setViewportSize({width: 1200, height: 880});
  await page.goto('/');
  const iframe = await page.locator('iframe').elementHandle();
  const appFrame = await iframe.contentFrame();
  await waitForApp(appFrame);
  return appFrame;
}

/** Leaves only the home screen, as when the system terminates the app. */
export function terminateApp(page) {
  return page.goto('/?home');
}

export function getWidget(page, index = 0) {
  return page.locator('.widget-surface').nth(index);
}

export function getWidgetCheckbox(widget, name) {
  return widget.getByRole('checkbox', {name, exact: true});
}

/** `optionNames` are sizes and note titles of the open widget editor. */
async function selectWidgetOptions(page, optionNames) {
  for (const name of optionNames) {
    const option = page.getByRole('radio', {name, exact: true});
    await option.click();
    await expect(option).toBeChecked();
  }
  await getButton(page, 'Done').click();
}

/** Returns the new widget, whose `data-kind` attribute is its state. */
export async function addWidget(page, noteTitle, sizeName = 'Small') {
  await getButton(page, 'Add widget').click();
  await selectWidgetOptions(page, [sizeName, noteTitle]);
  const widgetCount = await getButton(page, 'Edit widget').count();
  return getWidget(page, widgetCount - 1);
}

export async function editWidget(page, index, optionName) {
  await getButton(page, 'Edit widget').nth(index).click();
  await selectWidgetOptions(page, [optionName]);
}

export async function removeWidget(page, index) {
  await getButton(page, 'Edit widget').nth(index).click();
  await getButton(page, 'Remove widget').click();
}

export function waitForWidgetImage(widget) {
  return expect(widget).toHaveAttribute('data-kind', 'image');
}

export async function checkWidgetBlock(widget, name) {
  await getWidgetCheckbox(widget, name).click();
  await expect(getWidgetCheckbox(widget, name)).toBeChecked();
}

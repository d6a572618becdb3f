// Runs in the page, so it can refer to nothing outside itself.
function installDevToolsHook() {
  // React sets this fiber flag on a component whose function has run.
  const PERFORMED_WORK_FLAG = 1;
  window.renderLog = {commitCount: 0, cardTitles: []};

  function logRenderedCards(fiber) {
    const hasRendered = fiber.flags % 2 === PERFORMED_WORK_FLAG;
    if (hasRendered && fiber.type?.name === 'BoardCard') {
      window.renderLog.cardTitles.push(fiber.memoizedProps.note.title);
    }
    // A subtree that React skipped still has the flags of an earlier commit.
    if (fiber.child !== fiber.alternate?.child) {
      for (let child = fiber.child; child; child = child.sibling) {
        logRenderedCards(child);
      }
    }
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(rendererId, root) {
      window.renderLog.commitCount += 1;
      logRenderedCards(root.current);
    },
  };
}

/** Call before the app loads. */
export function installRenderLog(page) {
  return page.addInitScript(installDevToolsHook);
}

/** Returns `{commitCount, cardTitles}` for the time since the last call. */
export function takeRenderLog(page) {
  return page.evaluate(() => {
    const {renderLog} = window;
    window.renderLog = {commitCount: 0, cardTitles: []};
    return renderLog;
  });
}

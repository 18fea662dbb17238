import { findObject } from '@/stores/catalog.store';
import { setLinkSite } from '@/stores/location.store';
import { showToast } from '@/stores/notice.store';
import { overrideSettings } from '@/stores/settings.store';
import { setSimTime } from '@/stores/time.store';
import { turnView } from '@/stores/view.store';

import { linkFault, parseLink } from './link-values';

/** Puts a link's values into effect for this run, and names the bad ones in one notice. */
export async function applyLink(url: string): Promise<void> {
  const { settings, view, site, utcMs, targetId, faults } = parseLink(url);
  overrideSettings(settings);
  if (site) setLinkSite(site);
  if (utcMs !== undefined) setSimTime(utcMs);

  const target = targetId ? await findObject(targetId) : null;
  if (target) {
    overrideSettings({ targetId: target.id });
    turnView({ locus: target.locus, fovDeg: view.fovDeg, instant: true });
  } else {
    if (Object.keys(view).length > 0) turnView({ ...view, instant: true });
    if (targetId !== undefined)
      faults.push(linkFault('target', targetId, 'No object has that id.'));
  }
  if (faults.length > 0) showToast(faults.join('\n'), 'error');
}

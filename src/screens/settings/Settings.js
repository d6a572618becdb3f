import {ScrollScreen} from '../../components/controls/scroll_screen';
import {AboutSection} from '../../components/settings/about_section';
import {BackupSection} from '../../components/settings/backup_section';
import {GeneralSection} from '../../components/settings/general_section';
import {PremiumCard} from '../../components/settings/premium_card';
import {PurchaseSection} from '../../components/settings/purchase_section';
import {SyncSection} from '../../components/settings/sync_section';

export function SettingsScreen() {
  return (
    <ScrollScreen>
      <PremiumCard />
      <GeneralSection />
      <SyncSection />
      <BackupSection />
      <PurchaseSection />
      <AboutSection />
    </ScrollScreen>
  );
}

import type { OperatorLinks } from '@sameway/contracts';
import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Logo } from '../../../components/Logo';
import { Screen } from '../../../components/Screen';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { useOpenLink } from '../../../components/useOpenLink';
import { useServices } from '../../../runtime/runtimeContext';
import { useOperatorLinks } from '../../auth/api/operatorLinkQueries';

type ExternalLink = { icon: LucideIcon; title: string; subtitle?: string; url: string | null };

const MAP_CREDITS: ExternalLink[] = [
  {
    icon: MapIcon,
    title: '© OpenStreetMap contributors',
    subtitle: 'Streets and addresses, under the ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { icon: Layers, title: '© Mapbox', subtitle: 'Map imagery', url: 'https://www.mapbox.com/about/maps/' },
  {
    icon: Route,
    title: 'Valhalla',
    subtitle: 'Routes and directions',
    url: 'https://github.com/valhalla/valhalla',
  },
];

const listOperatorLinks = (links: OperatorLinks): ExternalLink[] => [
  { icon: LifeBuoy, title: 'Support', url: links.supportUrl },
  { icon: ShieldCheck, title: 'Privacy policy', url: links.privacyPolicyUrl },
  { icon: FileText, title: 'Terms', url: links.termsUrl },
];

/** Leaves out a link without a URL, and renders nothing when none remains. */
const LinkGroup = ({ title, links }: { title: string; links: ExternalLink[] }): ReactElement | null => {
  const openLink = useOpenLink();
  const rows = links.flatMap(({ url, ...contentProps }) =>
    url === null ? [] : <ListRow key={contentProps.title} {...contentProps} onPress={() => openLink(url)} />,
  );
  return rows.length > 0 ? <ListGroup title={title}>{rows}</ListGroup> : null;
};

export const AboutScreen = (): ReactElement => {
  const { device } = useServices();
  const { data: operatorLinks, isLoadingError, refetch } = useOperatorLinks();
  return (
    <Screen title="About">
      <ScreenIntro artwork={<Logo size={80} />} title="Sameway" message={`Version ${device.appVersion}`} />
      {operatorLinks && <LinkGroup title="Help and legal" links={listOperatorLinks(operatorLinks)} />}
      {isLoadingError && (
        <Banner
          tone="danger"
          message="The help and legal links didn’t load."
          action={{ label: 'Retry', onPress: () => void refetch() }}
          className="mt-5"
        />
      )}
      <LinkGroup title="Map data" links={MAP_CREDITS} />
    </Screen>
  );
};

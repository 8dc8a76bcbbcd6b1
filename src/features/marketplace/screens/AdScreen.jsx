import { AdView } from "../components/AdView";

export function AdScreen({ navigation, route }) {
  const { adId } = route.params;
  return <AdView key={adId} adId={adId} onDeleted={() => navigation.goBack()} />;
}

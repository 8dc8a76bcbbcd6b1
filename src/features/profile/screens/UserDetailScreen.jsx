import { ProfileView } from "../components/ProfileView";

export function UserDetailScreen({ route }) {
  return <ProfileView key={route.params.userId} userId={route.params.userId} />;
}

import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { ScrollView, View } from "react-native";
import { checkApiReachability, formatRequestError, isClientError, isSignInRequired } from "../http";
import { EmptyPlaceholder } from "./EmptyPlaceholder";
import { SignInPlaceholder } from "./SignInPlaceholder";
import { ListSkeleton } from "./Skeleton";

/**
 * Renders the skeleton, the error with Retry, or children, which may be a function of the data.
 * Cached data is preferred to an error, unless the server says that it is gone or forbidden.
 */
export function QueryBoundary({ query, skeleton = <ListSkeleton />, children }) {
  if (query.data !== undefined && !isClientError(query.error)) {
    return typeof children === "function" ? children(query.data) : children;
  }
  if (!query.error && !query.isPaused) {
    return <View className="flex-auto overflow-hidden">{skeleton}</View>;
  }
  if (isSignInRequired(query.error)) {
    return <SignInPlaceholder />;
  }

  function retryQuery() {
    // A paused query resumes by itself once the API answers.
    return query.isPaused ? checkApiReachability() : query.refetch();
  }

  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyPlaceholder
        {...describeFailure(query)}
        action={{ label: "Retry", onPress: retryQuery }}
      />
    </ScrollView>
  );
}

function describeFailure({ error, isPaused }) {
  if (isPaused) {
    return {
      icon: CloudOff,
      title: "Not saved on this device",
      message: "This will load when you’re back online.",
    };
  }
  return {
    icon: CircleAlert,
    title: isClientError(error) ? "Not available" : "Couldn’t load this",
    message: formatRequestError(error),
  };
}

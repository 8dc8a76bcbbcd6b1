import { useQuery } from "@tanstack/react-query";
import { FieldError, Skeleton, SkeletonBlock } from "../components";
import { formatRequestError, sendJson } from "../http";
import { MarkupBody } from "./MarkupBody";

/** Shows body as the server parses it. */
export function MarkupPreview({ body }) {
  const { data, error } = useQuery({
    queryKey: ["markupPreview", body],
    queryFn: () => sendJson("POST", "/markup/preview", { body }),
    networkMode: "always",
    retry: false,
    meta: { isPersisted: false },
  });
  if (error) {
    return <FieldError message={formatRequestError(error)} />;
  }
  if (!data) {
    return (
      <Skeleton className="gap-2">
        <SkeletonBlock className="h-3.5 rounded-full" />
        <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
      </Skeleton>
    );
  }
  return <MarkupBody nodes={data.bodyNodes} />;
}

import { useState } from "react";
import {
  HeaderAddButton,
  ListDetailLayout,
  Screen,
  ScreenHeader,
  useDetailSelection,
} from "@shared/components";
import { openScreen } from "@shared/navigation";
import { useStaffAddAction } from "@shared/session";
import { ArticleFilterBar } from "../components/ArticleFilterBar";
import { ArticleList } from "../components/ArticleList";
import { ArticleView } from "../components/ArticleView";
import { ARTICLE_KINDS, parseKind } from "../services/articleKinds";

export function ArticleListScreen({ route }) {
  const kind = parseKind(route.params);
  return <ArticleSection key={kind} kind={kind} />;
}

function ArticleSection({ kind }) {
  const { title, noun, icon, glow } = ARTICLE_KINDS[kind];
  const [filter, setFilter] = useState({});
  const { selectedParams, openDetail, closeDetail } = useDetailSelection("Article");
  const addAction = useStaffAddAction(`New ${noun}`, () => openScreen("ArticleEditor", { kind }));

  const header = (
    <ScreenHeader title={title}>{addAction && <HeaderAddButton {...addAction} />}</ScreenHeader>
  );
  return (
    <ListDetailLayout
      emptyState={{
        icon,
        title: "Pick something to read",
        message: "It opens here, with its comments.",
      }}
      detail={
        selectedParams && (
          <ArticleView key={selectedParams.articleId} {...selectedParams} onDeleted={closeDetail} />
        )
      }
    >
      <Screen glow={glow} header={header}>
        <ArticleFilterBar kind={kind} filter={filter} onChange={setFilter} />
        <ArticleList
          key={JSON.stringify(filter)}
          kind={kind}
          filter={filter}
          emptyAction={addAction}
          selectedArticleId={selectedParams?.articleId}
          onOpen={openDetail}
        />
      </Screen>
    </ListDetailLayout>
  );
}

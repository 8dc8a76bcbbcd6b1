# Shared by every feature. Each go:generate line adds -package and -o.
generate:
  models: true
  chi-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  skip-prune: true
  prefer-skip-optional-pointer-on-container-types: true
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IDs]
import-mapping:
  ./common.yaml: homespawn/internal/commonapi
  ./auth.yaml: homespawn/internal/auth/authapi
  ./forum.yaml: homespawn/internal/forum/forumapi
  ./notification.yaml: homespawn/internal/notification/notificationapi
  ./friend.yaml: homespawn/internal/friend/friendapi
  ./message.yaml: homespawn/internal/message/messageapi
  ./points.yaml: homespawn/internal/points/pointsapi
  ./medal.yaml: homespawn/internal/medal/medalapi
  ./shop.yaml: homespawn/internal/shop/shopapi
  ./guestbook.yaml: homespawn/internal/guestbook/guestbookapi
  ./profile.yaml: homespawn/internal/profile/profileapi
  ./account.yaml: homespawn/internal/account/accountapi
  ./comment.yaml: homespawn/internal/comment/commentapi
  ./esport.yaml: homespawn/internal/esport/esportapi
  ./prediction.yaml: homespawn/internal/prediction/predictionapi
  ./clan.yaml: homespawn/internal/clan/clanapi
  ./tournament.yaml: homespawn/internal/tournament/tournamentapi
  ./lobby.yaml: homespawn/internal/lobby/lobbyapi
  ./gallery.yaml: homespawn/internal/gallery/galleryapi
  ./catalog.yaml: homespawn/internal/catalog/catalogapi
  ./article.yaml: homespawn/internal/article/articleapi
  ./marketplace.yaml: homespawn/internal/marketplace/marketplaceapi
  ./help.yaml: homespawn/internal/help/helpapi
  ./search.yaml: homespawn/internal/search/searchapi
  ./moderation.yaml: homespawn/internal/moderation/moderationapi
  ./media.yaml: homespawn/internal/media/mediaapi

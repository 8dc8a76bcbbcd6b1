package forum

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/database"
	"homespawn/internal/forum/forumdb"
	"homespawn/internal/jobs"
	"homespawn/internal/markup"
	"homespawn/internal/notification"
	"homespawn/internal/notification/notificationapi"
	"homespawn/internal/user"
)

// maxInlineFollowerCount is the number of followers above which a job notifies them, so that the reply does not wait.
const maxInlineFollowerCount = 50

// postAudience is a post and the users who follow its topic.
type postAudience = forumdb.GetPostAudienceRow

type notifyPostAudienceArgs struct {
	PostID uuid.UUID `json:"postId"`
}

func (notifyPostAudienceArgs) Kind() string { return "notify_post_audience" }

// recipientGroup is the users who have one reason to be notified of a post.
type recipientGroup struct {
	notificationType notificationapi.NotificationType
	userIDs          []uuid.UUID
}

// RegisterJobs adds the notification of a post's audience to registry.
func (h *Handler) RegisterJobs(registry *jobs.Registry) {
	jobs.AddWorker(registry, h.runNotificationJob)
}

// notifyOrEnqueue accepts a post whose FollowerIds are truncated after maxInlineFollowerCount + 1.
func notifyOrEnqueue(ctx context.Context, tx pgx.Tx, post postAudience) error {
	if len(post.FollowerIds) > maxInlineFollowerCount {
		return jobs.EnqueueJob(ctx, tx, notifyPostAudienceArgs{PostID: post.ID})
	}
	return notifyPostAudience(ctx, tx, post)
}

func (h *Handler) runNotificationJob(ctx context.Context, args notifyPostAudienceArgs) error {
	return pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		post, err := forumdb.New(tx).GetPostAudience(ctx, args.PostID)
		if err != nil {
			return database.ReplaceNoRows(err, nil)
		}
		return notifyPostAudience(ctx, tx, post)
	})
}

// notifyPostAudience gives every notification the post's ID, so a user in several groups gets only the first.
func notifyPostAudience(ctx context.Context, tx pgx.Tx, post postAudience) error {
	groups, err := listRecipientGroups(ctx, tx, post)
	if err != nil {
		return fmt.Errorf("list recipients of post %s: %w", post.ID, err)
	}
	for _, group := range groups {
		err := notification.CreateNotification(ctx, tx, notification.NewNotification{
			ID:           post.ID,
			Type:         group.notificationType,
			RecipientIDs: group.userIDs,
			ActorID:      &post.AuthorID,
			Target:       buildPostTarget(post.ID),
			Subject:      post.TopicTitle,
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// listRecipientGroups returns the most specific group first.
func listRecipientGroups(ctx context.Context, tx pgx.Tx, post postAudience) ([]recipientGroup, error) {
	document := markup.Parse(post.Body)
	quotes := document.FindNodes(markup.NodeQuote)
	if post.QuotedPostID != nil {
		quotes = append(quotes, markup.Node{PostID: post.QuotedPostID.String()})
	}
	quotedUserIDs, err := listReferencedUserIDs(ctx, tx, post.AuthorID, quotes)
	if err != nil {
		return nil, err
	}
	mentionedUserIDs, err := listReferencedUserIDs(ctx, tx, post.AuthorID, document.FindNodes(markup.NodeMention))
	if err != nil {
		return nil, err
	}
	groups := []recipientGroup{
		{notificationapi.NotificationTypeQuote, quotedUserIDs},
		{notificationapi.NotificationTypeMention, mentionedUserIDs},
	}
	if post.PostNumber > 1 {
		groups = append(groups, recipientGroup{notificationapi.NotificationTypeReply, append(post.FollowerIds, post.TopicAuthorID)})
	}
	return groups, nil
}

// listReferencedUserIDs resolves each quote or mention by its post, or by its username when it names no post.
func listReferencedUserIDs(ctx context.Context, tx pgx.Tx, authorID uuid.UUID, nodes []markup.Node) ([]uuid.UUID, error) {
	if len(nodes) == 0 {
		return nil, nil
	}
	params := forumdb.ListReferencedUserIDsParams{ViewerID: authorID}
	for _, node := range nodes {
		if postID, err := uuid.Parse(node.PostID); err == nil {
			params.PostIds = append(params.PostIds, postID)
		} else {
			params.UsernameKeys = append(params.UsernameKeys, user.NormalizeUsername(node.Username))
		}
	}
	return forumdb.New(tx).ListReferencedUserIDs(ctx, params)
}

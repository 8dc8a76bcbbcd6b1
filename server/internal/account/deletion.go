package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/account/accountapi"
	"homespawn/internal/account/accountdb"
	"homespawn/internal/auth"
	"homespawn/internal/jobs"
	"homespawn/internal/lobby"
	"homespawn/internal/media"
	"homespawn/internal/prediction"
	"homespawn/internal/viewer"
)

type eraseContentArgs struct {
	UserID uuid.UUID `json:"userId"`
}

func (eraseContentArgs) Kind() string { return "erase_user_content" }

// DeleteAccount erases the viewer's personal data at once. A job erases their content, which can take longer than a request.
func (h *Handler) DeleteAccount(ctx context.Context, request accountapi.DeleteAccountRequestObject) (accountapi.DeleteAccountResponseObject, error) {
	userID := viewer.GetUserID(ctx)
	if err := auth.RequirePassword(ctx, h.pool, userID, request.Body.Password); err != nil {
		return nil, err
	}
	return accountapi.DeleteAccount204Response{}, pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		if err := prediction.LockScoring(ctx, tx); err != nil {
			return err
		}
		if request.Body.ContentPolicy == accountapi.DeletedContentPolicyErase {
			if err := jobs.EnqueueJob(ctx, tx, eraseContentArgs{UserID: userID}); err != nil {
				return err
			}
		}
		if err := executeStatements(ctx, tx, personalDataStatements, userID); err != nil {
			return err
		}
		return lobby.CancelHostedLobbies(ctx, tx, userID)
	})
}

// eraseContent erases a batch of posts and enqueues itself again. When no post is left, it erases the other content.
func (h *Handler) eraseContent(ctx context.Context, args eraseContentArgs) error {
	return pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		queries := accountdb.New(tx)
		topicIDs, err := queries.LockTopicsWithPosts(ctx, args.UserID)
		if err != nil {
			return fmt.Errorf("lock topics with posts of user %s: %w", args.UserID, err)
		}
		if len(topicIDs) == 0 {
			return executeStatements(ctx, tx, contentStatements, args.UserID)
		}
		postIDs, err := queries.ErasePosts(ctx, accountdb.ErasePostsParams{UserID: args.UserID, TopicIds: topicIDs})
		if err != nil {
			return fmt.Errorf("erase posts of user %s: %w", args.UserID, err)
		}
		if err := media.DetachUploads(ctx, tx, postIDs...); err != nil {
			return err
		}
		if err := queries.UpdateTopicCounters(ctx, topicIDs); err != nil {
			return fmt.Errorf("update counters of %d topics: %w", len(topicIDs), err)
		}
		return jobs.EnqueueJob(ctx, tx, args)
	})
}

func executeStatements(ctx context.Context, tx pgx.Tx, statements []string, userID uuid.UUID) error {
	for _, statement := range statements {
		if _, err := tx.Exec(ctx, statement, userID); err != nil {
			return fmt.Errorf("execute %q for user %s: %w", statement, userID, err)
		}
	}
	return nil
}

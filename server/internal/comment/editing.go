package comment

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/comment/commentapi"
	"homespawn/internal/comment/commentdb"
	"homespawn/internal/database"
	"homespawn/internal/markup"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility"
)

const commentTargetType = "comment"

var (
	errNotCommentAuthor = apierror.NewForbidden("not_author", "Only the author can change this comment")
	errNestedComment    = apierror.NewRuleViolation("nested_comment", "A comment can’t have comments of its own")
)

// CreateComment adds a comment to a target that the viewer may read.
func (h *Handler) CreateComment(ctx context.Context, request commentapi.CreateCommentRequestObject) (commentapi.CreateCommentResponseObject, error) {
	input := request.Body
	if input.TargetType == commentTargetType {
		return nil, errNestedComment
	}
	if _, err := markup.ParseBody(input.Body); err != nil {
		return nil, err
	}
	row, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (commentdb.Comment, error) {
		if err := visibility.RequireTarget(ctx, tx, visibility.Target{Type: input.TargetType, ID: input.TargetID}); err != nil {
			return commentdb.Comment{}, err
		}
		return commentdb.New(tx).CreateComment(ctx, commentdb.CreateCommentParams{
			ID: database.GenerateID(), TargetType: input.TargetType, TargetID: input.TargetID, AuthorID: viewer.GetUserID(ctx), Body: input.Body,
		})
	})
	if err != nil {
		return nil, err
	}
	author, err := user.LoadSummary(ctx, h.pool, row.AuthorID)
	return commentapi.CreateComment201JSONResponse(buildComment(row, author)), err
}

// UpdateComment replaces the body of the viewer's own comment.
func (h *Handler) UpdateComment(ctx context.Context, request commentapi.UpdateCommentRequestObject) (commentapi.UpdateCommentResponseObject, error) {
	if _, err := markup.ParseBody(request.Body.Body); err != nil {
		return nil, err
	}
	if err := requireOwnComment(ctx, h.pool, request.ID); err != nil {
		return nil, err
	}
	row, err := commentdb.New(h.pool).UpdateComment(ctx, commentdb.UpdateCommentParams{ID: request.ID, Body: request.Body.Body})
	if err != nil {
		return nil, database.ReplaceNoRows(err, errCommentNotFound)
	}
	author, err := user.LoadSummary(ctx, h.pool, row.AuthorID)
	return commentapi.UpdateComment200JSONResponse(buildComment(row, author)), err
}

// DeleteComment deletes the viewer's own comment.
func (h *Handler) DeleteComment(ctx context.Context, request commentapi.DeleteCommentRequestObject) (commentapi.DeleteCommentResponseObject, error) {
	if err := requireOwnComment(ctx, h.pool, request.ID); err != nil {
		return nil, err
	}
	return commentapi.DeleteComment204Response{}, commentdb.New(h.pool).DeleteComment(ctx, request.ID)
}

// DeleteComments deletes the comments on the deleted rows targetIDs.
func DeleteComments(ctx context.Context, tx pgx.Tx, targetIDs ...uuid.UUID) error {
	if err := commentdb.New(tx).DeleteTargetComments(ctx, targetIDs); err != nil {
		return fmt.Errorf("delete comments of %d targets: %w", len(targetIDs), err)
	}
	return nil
}

// SetCommentHidden hides or restores a comment.
func SetCommentHidden(ctx context.Context, tx pgx.Tx, commentID uuid.UUID, isHidden bool) error {
	_, err := commentdb.New(tx).SetCommentHidden(ctx, commentdb.SetCommentHiddenParams{ID: commentID, Hidden: isHidden})
	return database.ReplaceNoRows(err, errCommentNotFound)
}

func requireOwnComment(ctx context.Context, db database.Executor, commentID uuid.UUID) error {
	row, err := getCommentRow(ctx, db, commentID)
	if err != nil {
		return err
	}
	if row.AuthorID != viewer.GetUserID(ctx) {
		return errNotCommentAuthor
	}
	return nil
}

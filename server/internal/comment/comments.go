package comment

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/comment/commentapi"
	"homespawn/internal/comment/commentdb"
	"homespawn/internal/commonapi"
	"homespawn/internal/database"
	"homespawn/internal/markup"
	"homespawn/internal/pagination"
	"homespawn/internal/slice"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility"
)

var errCommentNotFound = apierror.NewNotFound("comment_not_found", "This comment is no longer available")

// ListComments returns one page of a target's comments, newest first.
func (h *Handler) ListComments(ctx context.Context, request commentapi.ListCommentsRequestObject) (commentapi.ListCommentsResponseObject, error) {
	target := visibility.Target{Type: request.Params.TargetType, ID: request.Params.TargetID}
	cursor, err := pagination.DecodeCursor(request.Params.After, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	if err := visibility.RequireTarget(ctx, h.pool, target); err != nil {
		return nil, err
	}
	rows, err := commentdb.New(h.pool).ListComments(ctx, commentdb.ListCommentsParams{
		ViewerID: viewer.GetUserID(ctx), TargetType: target.Type, TargetID: target.ID, AfterTime: cursor.Time, AfterID: cursor.ID,
	})
	if err != nil {
		return nil, fmt.Errorf("list comments of %s %s: %w", target.Type, target.ID, err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row commentdb.Comment) pagination.TimeCursor {
		return pagination.TimeCursor{Time: row.CreatedAt, ID: row.ID}
	})
	authors, err := user.LoadSummaries(ctx, h.pool, slice.Map(rows, func(row commentdb.Comment) uuid.UUID { return row.AuthorID }))
	comments := slice.Map(rows, func(row commentdb.Comment) commentapi.Comment { return buildComment(row, authors[row.AuthorID]) })
	return commentapi.ListComments200JSONResponse{Items: comments, NextCursor: nextCursor}, err
}

// GetComment returns one comment.
func (h *Handler) GetComment(ctx context.Context, request commentapi.GetCommentRequestObject) (commentapi.GetCommentResponseObject, error) {
	row, err := getCommentRow(ctx, h.pool, request.ID)
	if err != nil {
		return nil, err
	}
	author, err := user.LoadSummary(ctx, h.pool, row.AuthorID)
	return commentapi.GetComment200JSONResponse(buildComment(row, author)), err
}

// CountComments returns the number of comments that the viewer sees on each of targetIDs, in one query.
// The caller has checked that the viewer may read those targets.
func CountComments(ctx context.Context, db database.Executor, targetType string, targetIDs []uuid.UUID) (map[uuid.UUID]int32, error) {
	rows, err := commentdb.New(db).CountComments(ctx, commentdb.CountCommentsParams{
		ViewerID: viewer.GetUserID(ctx), TargetType: targetType, TargetIds: targetIDs,
	})
	if err != nil {
		return nil, fmt.Errorf("count comments of %d targets of type %s: %w", len(targetIDs), targetType, err)
	}
	counts := make(map[uuid.UUID]int32, len(rows))
	for _, row := range rows {
		counts[row.TargetID] = row.CommentCount
	}
	return counts, nil
}

func getCommentRow(ctx context.Context, db database.Executor, commentID uuid.UUID) (commentdb.Comment, error) {
	row, err := commentdb.New(db).GetComment(ctx, commentdb.GetCommentParams{ViewerID: viewer.GetUserID(ctx), ID: commentID})
	return row, database.ReplaceNoRows(err, errCommentNotFound)
}

func buildComment(row commentdb.Comment, author commonapi.UserSummary) commentapi.Comment {
	document := markup.Parse(row.Body)
	return commentapi.Comment{
		ID:         row.ID,
		TargetType: row.TargetType,
		TargetID:   row.TargetID,
		Author:     author,
		Body:       row.Body,
		BodyNodes:  document.Nodes,
		PlainText:  document.PlainText(),
		CreatedAt:  row.CreatedAt,
		EditedAt:   row.EditedAt,
	}
}

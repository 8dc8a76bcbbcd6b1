package gallery

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/friend"
	"homespawn/internal/gallery/galleryapi"
	"homespawn/internal/gallery/gallerydb"
	"homespawn/internal/notification"
	"homespawn/internal/notification/notificationapi"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
	"homespawn/internal/visibility"
)

var (
	errTagNotFound = apierror.NewNotFound("tag_not_found", "This tag is no longer available")
	errTagRefused  = apierror.NewForbidden("tag_unavailable", "You can’t tag this member")
	errTagExists   = apierror.NewRuleViolation("already_tagged", "This member has already been suggested here")
)

// CreateUserTag suggests a user and notifies them, or confirms a tag of the viewer at once.
func (h *Handler) CreateUserTag(ctx context.Context, request galleryapi.CreateUserTagRequestObject) (galleryapi.CreateUserTagResponseObject, error) {
	input, viewerID := *request.Body, viewer.GetUserID(ctx)
	target := visibility.Target{Type: string(input.TargetType), ID: input.TargetID}
	row, err := database.RunIdempotentTransaction(ctx, h.pool, func(tx pgx.Tx) (gallerydb.UserTag, error) {
		if err := friend.RequireNoBlock(ctx, tx, input.UserID, errTagRefused); err != nil {
			return gallerydb.UserTag{}, err
		}
		row, err := insertTag(ctx, tx, input)
		if err != nil {
			return row, err
		}
		if row.Status == tagConfirmed {
			return row, deleteTagNotification(ctx, tx, row)
		}
		return row, notification.CreateNotification(ctx, tx, notification.NewNotification{
			Type: notificationapi.NotificationTypeTag, RecipientIDs: []uuid.UUID{input.UserID}, ActorID: &viewerID, Target: target,
		})
	})
	if err != nil {
		return nil, err
	}
	taggedUser, err := user.LoadSummary(ctx, h.pool, row.UserID)
	return galleryapi.CreateUserTag201JSONResponse(buildTag(row, taggedUser)), err
}

// ConfirmUserTag adds a suggested photo or demo to the viewer's profile.
func (h *Handler) ConfirmUserTag(ctx context.Context, request galleryapi.ConfirmUserTagRequestObject) (galleryapi.ConfirmUserTagResponseObject, error) {
	return galleryapi.ConfirmUserTag204Response{}, h.changeTag(ctx, request.ID, func(queries *gallerydb.Queries, tag gallerydb.UserTag) error {
		if tag.UserID != viewer.GetUserID(ctx) {
			return errTagNotFound
		}
		return queries.SetUserTagStatus(ctx, gallerydb.SetUserTagStatusParams{ID: tag.ID, Status: tagConfirmed})
	})
}

// DeleteUserTag declines or removes a tag of the viewer, or withdraws the viewer's open suggestion.
func (h *Handler) DeleteUserTag(ctx context.Context, request galleryapi.DeleteUserTagRequestObject) (galleryapi.DeleteUserTagResponseObject, error) {
	viewerID := viewer.GetUserID(ctx)
	return galleryapi.DeleteUserTag204Response{}, h.changeTag(ctx, request.ID, func(queries *gallerydb.Queries, tag gallerydb.UserTag) error {
		switch {
		case tag.UserID == viewerID:
			return queries.SetUserTagStatus(ctx, gallerydb.SetUserTagStatusParams{ID: tag.ID, Status: tagDeclined})
		case tag.SuggesterID == viewerID && tag.Status == tagSuggested:
			return queries.DeleteUserTag(ctx, tag.ID)
		default:
			return errTagNotFound
		}
	})
}

// RemoveUserTag removes any user's tag permanently.
func (h *Handler) RemoveUserTag(ctx context.Context, request galleryapi.RemoveUserTagRequestObject) (galleryapi.RemoveUserTagResponseObject, error) {
	return galleryapi.RemoveUserTag204Response{}, h.changeTag(ctx, request.ID, func(queries *gallerydb.Queries, tag gallerydb.UserTag) error {
		return queries.SetUserTagStatus(ctx, gallerydb.SetUserTagStatusParams{ID: tag.ID, Status: tagRemoved})
	})
}

// changeTag runs applyChange on a locked tag, and then removes the notification that asked for an answer.
func (h *Handler) changeTag(ctx context.Context, tagID uuid.UUID, applyChange func(queries *gallerydb.Queries, tag gallerydb.UserTag) error) error {
	return pgx.BeginFunc(ctx, h.pool, func(tx pgx.Tx) error {
		queries := gallerydb.New(tx)
		tag, err := queries.LockUserTag(ctx, tagID)
		if err != nil {
			return database.ReplaceNoRows(err, errTagNotFound)
		}
		if err := applyChange(queries, tag); err != nil {
			return err
		}
		return deleteTagNotification(ctx, tx, tag)
	})
}

func insertTag(ctx context.Context, tx pgx.Tx, input galleryapi.UserTagInput) (gallerydb.UserTag, error) {
	params := gallerydb.CreateUserTagParams{ID: database.GenerateID(), UserID: input.UserID, SuggesterID: viewer.GetUserID(ctx), Status: tagSuggested}
	if params.UserID == params.SuggesterID {
		params.Status = tagConfirmed
	}
	if input.TargetType == galleryapi.UserTagTargetTypePhoto {
		params.PhotoID = &input.TargetID
	} else {
		params.DemoID = &input.TargetID
	}
	row, err := gallerydb.New(tx).CreateUserTag(ctx, params)
	if database.HasErrorCode(err, pgerrcode.ForeignKeyViolation) {
		return row, visibility.ErrTargetNotFound
	}
	return row, database.ReplaceNoRows(err, errTagExists)
}

func deleteTagNotification(ctx context.Context, tx pgx.Tx, tag gallerydb.UserTag) error {
	return notification.DeleteNotifications(ctx, tx, tag.UserID, notificationapi.NotificationTypeTag, tag.TargetID)
}

package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"homespawn/internal/auth/authapi"
	"homespawn/internal/auth/authdb"
	"homespawn/internal/batch"
	"homespawn/internal/database"
	"homespawn/internal/httpapi"
	"homespawn/internal/user"
	"homespawn/internal/viewer"
)

const sessionLifetime = 365 * 24 * time.Hour

type viewersBySessionID map[uuid.UUID]viewer.Viewer

// Sessions issues and verifies tokens. A token is a JWT that names a sessions row; deleting the row revokes it.
type Sessions struct {
	pool         *pgxpool.Pool
	signingKey   []byte
	tokenParser  *jwt.Parser
	viewerLoader *batch.Executor[uuid.UUID, viewersBySessionID]
}

// NewSessions returns a Sessions that signs tokens with jwtSecret.
func NewSessions(pool *pgxpool.Pool, jwtSecret string) *Sessions {
	s := &Sessions{
		pool:        pool,
		signingKey:  []byte(jwtSecret),
		tokenParser: jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired()),
	}
	s.viewerLoader = batch.NewExecutor(s.loadViewers)
	return s
}

// CreateSession opens a session for userID and returns its token with the user.
func (s *Sessions) CreateSession(ctx context.Context, db database.Executor, userID uuid.UUID, deviceName string) (authapi.SignInResult, error) {
	if err := requireNoBan(ctx, db, userID); err != nil {
		return authapi.SignInResult{}, err
	}
	params := authdb.CreateSessionParams{
		ID: database.GenerateID(), UserID: userID, DeviceName: deviceName, ExpiresAt: time.Now().Add(sessionLifetime),
	}
	if err := authdb.New(db).CreateSession(ctx, params); err != nil {
		return authapi.SignInResult{}, fmt.Errorf("create session for user %s: %w", userID, err)
	}
	claims := jwt.RegisteredClaims{ID: params.ID.String(), ExpiresAt: jwt.NewNumericDate(params.ExpiresAt)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.signingKey)
	if err != nil {
		return authapi.SignInResult{}, fmt.Errorf("sign token of session %s: %w", params.ID, err)
	}
	currentUser, err := loadCurrentUser(ctx, db, userID)
	return authapi.SignInResult{Token: token, User: currentUser}, err
}

// AuthenticateToken returns the viewer of an unrevoked session, or httpapi.ErrSignInRequired.
func (s *Sessions) AuthenticateToken(ctx context.Context, token string) (viewer.Viewer, error) {
	var claims jwt.RegisteredClaims
	if _, err := s.tokenParser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.signingKey, nil }); err != nil {
		return viewer.Viewer{}, httpapi.ErrSignInRequired
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return viewer.Viewer{}, httpapi.ErrSignInRequired
	}
	viewers, err := s.viewerLoader.Submit(ctx, sessionID)
	if err != nil {
		return viewer.Viewer{}, fmt.Errorf("load session %s: %w", sessionID, err)
	}
	sender, isOpen := viewers[sessionID]
	if !isOpen {
		return viewer.Viewer{}, httpapi.ErrSignInRequired
	}
	return sender, nil
}

func (s *Sessions) loadViewers(ctx context.Context, sessionIDs []uuid.UUID) (viewersBySessionID, error) {
	rows, err := authdb.New(s.pool).ListSessionUsers(ctx, sessionIDs)
	viewers := make(viewersBySessionID, len(rows))
	for _, row := range rows {
		viewers[row.ID] = viewer.Viewer{
			UserID: row.UserID, SessionID: row.ID, IsModerator: row.Role == user.RoleModerator, UserSummaryVersion: row.UserSummaryVersion,
		}
	}
	return viewers, err
}

// SignOut revokes the session of the request.
func (h *Handler) SignOut(ctx context.Context, _ authapi.SignOutRequestObject) (authapi.SignOutResponseObject, error) {
	return authapi.SignOut204Response{}, authdb.New(h.pool).DeleteSession(ctx, viewer.FromContext(ctx).SessionID)
}

package httpapi

import (
	"context"

	"snaglens/server/api"
)

func (s *server) CreateOrganisation(ctx context.Context, request api.CreateOrganisationRequestObject) (api.CreateOrganisationResponseObject, error) {
	created, err := s.Organisations.Create(ctx, getUserID(ctx), request.Body.Name)
	return api.CreateOrganisation201JSONResponse(created), err
}

func (s *server) UpdateOrganisation(ctx context.Context, request api.UpdateOrganisationRequestObject) (api.UpdateOrganisationResponseObject, error) {
	updated, err := s.Organisations.Update(ctx, request.OrgID, getUserID(ctx), *request.Body)
	return api.UpdateOrganisation200JSONResponse(updated), err
}

func (s *server) ListMembers(ctx context.Context, request api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	members, err := s.Organisations.ListMembers(ctx, request.OrgID, getUserID(ctx))
	return api.ListMembers200JSONResponse(members), err
}

func (s *server) InviteMember(ctx context.Context, request api.InviteMemberRequestObject) (api.InviteMemberResponseObject, error) {
	member, err := s.Organisations.Invite(ctx, request.OrgID, getUserID(ctx), *request.Body)
	return api.InviteMember201JSONResponse(member), err
}

func (s *server) UpdateMember(ctx context.Context, request api.UpdateMemberRequestObject) (api.UpdateMemberResponseObject, error) {
	member, err := s.Organisations.ChangeRole(ctx, request.OrgID, getUserID(ctx), request.MembershipID, request.Body.Role)
	return api.UpdateMember200JSONResponse(member), err
}

func (s *server) RemoveMember(ctx context.Context, request api.RemoveMemberRequestObject) (api.RemoveMemberResponseObject, error) {
	return api.RemoveMember204Response{}, s.Organisations.RemoveMember(ctx, request.OrgID, getUserID(ctx), request.MembershipID)
}

func (s *server) ResendInvitation(ctx context.Context, request api.ResendInvitationRequestObject) (api.ResendInvitationResponseObject, error) {
	member, err := s.Organisations.ResendInvitation(ctx, request.OrgID, getUserID(ctx), request.MembershipID)
	return api.ResendInvitation200JSONResponse(member), err
}

func (s *server) AcceptInvitation(ctx context.Context, request api.AcceptInvitationRequestObject) (api.AcceptInvitationResponseObject, error) {
	membership, err := s.Organisations.AcceptInvitation(ctx, getUserID(ctx), request.MembershipID)
	return api.AcceptInvitation200JSONResponse(membership), err
}

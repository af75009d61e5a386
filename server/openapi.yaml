openapi: 3.0.3
info:
  title: Benchline API
  version: 1.0.0
paths:
  /admin/assignments:
    post:
      operationId: admin_assignments_create
      description: Assigns every candidate or none. A replay changes nothing.
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssignmentBatchRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssignmentResult'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /admin/company:
    get:
      operationId: admin_company_retrieve
      tags:
      - admin
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: admin_company_partial_update
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCompanyRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /admin/offices:
    get:
      operationId: admin_offices_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - admin
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAdminOfficeList'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: admin_offices_create
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdminOfficeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminOffice'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminOffice'
          description: The stored row, on a replay.
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /admin/offices/{id}:
    get:
      operationId: admin_offices_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminOffice'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: admin_offices_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAdminOfficeRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminOffice'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: admin_offices_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /admin/users:
    get:
      operationId: admin_users_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: role
        schema:
          type: string
          x-spec-enum-id: a66040a8dced984f
          enum:
          - admin
          - bench_sales
          - support
          - tech_recruiter
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          enum:
          - active
          - deactivated
          - invited
      tags:
      - admin
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAdminUserList'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: admin_users_create
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitedUserRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitedUser'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitedUser'
          description: The stored row, on a replay.
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /admin/users/{id}:
    get:
      operationId: admin_users_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminUser'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: admin_users_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminUser'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /admin/users/{id}/open-work:
    get:
      operationId: admin_users_open_work_retrieve
      description: Counts the rows that a handover from this user would move.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OpenWork'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /admin/users/{id}/resend-invite:
    post:
      operationId: admin_users_resend_invite_create
      description: Issues a new invite code, which replaces the earlier one.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitedUser'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assignments:
    get:
      operationId: assignments_list
      description: The caller's candidates that an admin assigned, latest assignment
        first.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: isIdle
        schema:
          type: boolean
      - in: query
        name: ownerId
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: skill
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: array
          items:
            type: string
            x-spec-enum-id: 8f27f9dc044c118b
            enum:
            - available
            - inactive
            - interviewing
            - on_bench
            - placed
            - submitted
        explode: true
        style: form
      - in: query
        name: visa
        schema:
          type: array
          items:
            type: string
            x-spec-enum-id: 6ee9b4395d3d7cfa
            enum:
            - CPT
            - E3
            - GC
            - GC_EAD
            - H1B
            - H4_EAD
            - L1
            - L2_EAD
            - OPT
            - STEM_OPT
            - TN
            - USC
            - other
        explode: true
        style: form
      - in: query
        name: visaExpiresSoon
        schema:
          type: boolean
      tags:
      - assignments
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAssignmentList'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /attendance:
    get:
      operationId: attendance_list
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{2}$
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
        description: 'Admins only. Default: the caller.'
      tags:
      - attendance
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAttendanceList'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /attendance/calendar:
    get:
      operationId: attendance_calendar_retrieve
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{2}$
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
        description: 'Admins only. Default: the caller.'
      tags:
      - attendance
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceCalendar'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /attendance/check-in:
    post:
      operationId: attendance_check_in_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      tags:
      - attendance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PositionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attendance'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /attendance/check-out:
    post:
      operationId: attendance_check_out_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      tags:
      - attendance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PositionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attendance'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /attendance/team-day:
    get:
      operationId: attendance_team_day_retrieve
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: 'Default: each user''s current work day.'
      tags:
      - attendance
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TeamDay'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /attendance/team-month:
    get:
      operationId: attendance_team_month_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{2}$
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      tags:
      - attendance
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTeamMemberTotalsList'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /attendance/today:
    get:
      operationId: attendance_today_retrieve
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      tags:
      - attendance
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceToday'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/accept-invite:
    post:
      operationId: auth_accept_invite_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AcceptInviteRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/company-code:
    post:
      operationId: auth_company_code_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CompanyCodeRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CompanyCode'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/forgot-password:
    post:
      operationId: auth_forgot_password_create
      description: Mails a reset code. The response is the same whether or not the
        account exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/login:
    post:
      operationId: auth_login_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/logout:
    post:
      operationId: auth_logout_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/reset-password:
    post:
      operationId: auth_reset_password_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResetPasswordRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-up:
    get:
      operationId: auth_sign_up_retrieve
      tags:
      - auth
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignUpAvailability'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: auth_sign_up_create
      description: Validates the details and mails a confirmation code.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignUpToken'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-up/confirm:
    post:
      operationId: auth_sign_up_confirm_create
      description: Creates the company and signs its admin in.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpConfirmationRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /candidates:
    get:
      operationId: candidates_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: isIdle
        schema:
          type: boolean
      - in: query
        name: ownerId
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: skill
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: array
          items:
            type: string
            x-spec-enum-id: 8f27f9dc044c118b
            enum:
            - available
            - inactive
            - interviewing
            - on_bench
            - placed
            - submitted
        explode: true
        style: form
      - in: query
        name: visa
        schema:
          type: array
          items:
            type: string
            x-spec-enum-id: 6ee9b4395d3d7cfa
            enum:
            - CPT
            - E3
            - GC
            - GC_EAD
            - H1B
            - H4_EAD
            - L1
            - L2_EAD
            - OPT
            - STEM_OPT
            - TN
            - USC
            - other
        explode: true
        style: form
      - in: query
        name: visaExpiresSoon
        schema:
          type: boolean
      tags:
      - candidates
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCandidateList'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: candidates_create
      tags:
      - candidates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CandidateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Candidate'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Candidate'
          description: The stored row, on a replay.
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /candidates/{id}:
    get:
      operationId: candidates_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - candidates
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Candidate'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: candidates_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - candidates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCandidateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Candidate'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: candidates_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - candidates
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /candidates/{id}/resume:
    get:
      operationId: candidates_resume_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - candidates
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/*:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: candidates_resume_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - candidates
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ResumeUploadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Resume'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: candidates_resume_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - candidates
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /candidates/{id}/timeline:
    get:
      operationId: candidates_timeline_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - candidates
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTimelineEntryList'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /candidates/count:
    get:
      operationId: candidates_count_retrieve
      tags:
      - candidates
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RowCount'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /candidates/skills:
    get:
      operationId: candidates_skills_retrieve
      description: The most frequent tags of the caller's newest candidates, for suggestions.
      tags:
      - candidates
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SkillList'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /colleagues:
    get:
      operationId: colleagues_list
      description: The names and roles of everyone in the caller's company.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - colleagues
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedColleagueList'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /corrections:
    get:
      operationId: corrections_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: b391b6736d09c105
          enum:
          - approved
          - cancelled
          - pending
          - rejected
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      tags:
      - corrections
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCorrectionList'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: corrections_create
      tags:
      - corrections
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CorrectionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Correction'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Correction'
          description: The stored row, on a replay.
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /corrections/{id}:
    get:
      operationId: corrections_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - corrections
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Correction'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /corrections/{id}/approve:
    post:
      operationId: corrections_approve_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - corrections
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DecisionRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Correction'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /corrections/{id}/cancel:
    post:
      operationId: corrections_cancel_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - corrections
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DecisionRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Correction'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /corrections/{id}/reject:
    post:
      operationId: corrections_reject_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - corrections
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DecisionRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Correction'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /corrections/pending-count:
    get:
      operationId: corrections_pending_count_retrieve
      tags:
      - corrections
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RowCount'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /diagnostics:
    post:
      operationId: diagnostics_create
      description: Writes a crash report to the server's log.
      tags:
      - diagnostics
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DiagnosticReportRequest'
        required: true
      security:
      - jwtAuth: []
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /exports/attendance:
    get:
      operationId: exports_attendance_retrieve
      description: 'One month (default: the current one) as an XLSX file: totals a
        person, and each day.'
      parameters:
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{2}$
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      tags:
      - exports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /exports/candidates:
    get:
      operationId: exports_candidates_retrieve
      description: The filtered list as an XLSX file. More than 50,000 rows is 400
        `limit_exceeded`.
      parameters:
      - in: query
        name: isIdle
        schema:
          type: boolean
      - in: query
        name: ownerId
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: skill
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: array
          items:
            type: string
            x-spec-enum-id: 8f27f9dc044c118b
            enum:
            - available
            - inactive
            - interviewing
            - on_bench
            - placed
            - submitted
        explode: true
        style: form
      - in: query
        name: visa
        schema:
          type: array
          items:
            type: string
            x-spec-enum-id: 6ee9b4395d3d7cfa
            enum:
            - CPT
            - E3
            - GC
            - GC_EAD
            - H1B
            - H4_EAD
            - L1
            - L2_EAD
            - OPT
            - STEM_OPT
            - TN
            - USC
            - other
        explode: true
        style: form
      - in: query
        name: visaExpiresSoon
        schema:
          type: boolean
      tags:
      - exports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /exports/interviews:
    get:
      operationId: exports_interviews_retrieve
      description: The filtered list as an XLSX file. More than 50,000 rows is 400
        `limit_exceeded`.
      parameters:
      - in: query
        name: candidateId
        schema:
          type: string
          format: uuid
      - in: query
        name: dateFrom
        schema:
          type: string
          format: date
      - in: query
        name: dateTo
        schema:
          type: string
          format: date
      - in: query
        name: isCounted
        schema:
          type: boolean
        description: Omits cancelled and rescheduled interviews.
      - in: query
        name: needsOutcome
        schema:
          type: boolean
      - in: query
        name: outcome
        schema:
          type: array
          items:
            type: string
            x-spec-enum-id: f79cadf2d2fd4106
            enum:
            - cancelled
            - cleared
            - no_show
            - rejected
            - rescheduled
            - scheduled
        explode: true
        style: form
      - in: query
        name: period
        schema:
          type: string
          enum:
          - past
          - upcoming
      - in: query
        name: round
        schema:
          type: array
          items:
            type: string
            x-spec-enum-id: bf2653c9e7ee7fc5
            enum:
            - client
            - final
            - r1
            - r2
            - r3
            - screening
        explode: true
        style: form
      - in: query
        name: submissionId
        schema:
          type: string
          format: uuid
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
        description: The recruiter or the support person.
      tags:
      - exports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /exports/leave:
    get:
      operationId: exports_leave_retrieve
      description: The filtered list as an XLSX file. More than 50,000 rows is 400
        `limit_exceeded`.
      parameters:
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: b391b6736d09c105
          enum:
          - approved
          - cancelled
          - pending
          - rejected
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      tags:
      - exports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /exports/placements:
    get:
      operationId: exports_placements_retrieve
      description: The filtered list as an XLSX file. More than 50,000 rows is 400
        `limit_exceeded`.
      parameters:
      - in: query
        name: candidateId
        schema:
          type: string
          format: uuid
      - in: query
        name: dateFrom
        schema:
          type: string
          format: date
      - in: query
        name: dateTo
        schema:
          type: string
          format: date
      - in: query
        name: endsSoon
        schema:
          type: boolean
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      tags:
      - exports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /exports/rankings:
    get:
      operationId: exports_rankings_retrieve
      description: The rankings of one period as an XLSX file.
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Any day in the period.
      - in: query
        name: period
        schema:
          enum:
          - week
          - month
          type: string
          x-spec-enum-id: 1c756d8dbf92e66a
          default: week
          minLength: 1
      - in: query
        name: role
        schema:
          enum:
          - bench_sales
          - tech_recruiter
          - support
          - admin
          type: string
          x-spec-enum-id: a66040a8dced984f
          minLength: 1
      tags:
      - exports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /exports/submissions:
    get:
      operationId: exports_submissions_retrieve
      description: The filtered list as an XLSX file. More than 50,000 rows is 400
        `limit_exceeded`.
      parameters:
      - in: query
        name: candidateId
        schema:
          type: string
          format: uuid
      - in: query
        name: client
        schema:
          type: string
      - in: query
        name: dateFrom
        schema:
          type: string
          format: date
      - in: query
        name: dateTo
        schema:
          type: string
          format: date
      - in: query
        name: isQuiet
        schema:
          type: boolean
      - in: query
        name: requirementId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          type: array
          items:
            type: string
            x-spec-enum-id: c6016ceb4d17e0cf
            enum:
            - interview
            - placed
            - rejected
            - submitted
            - withdrawn
        explode: true
        style: form
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      - in: query
        name: vendor
        schema:
          type: string
        description: Any part of vendorName.
      - in: query
        name: vendorName
        schema:
          type: string
      tags:
      - exports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /feedback:
    get:
      operationId: feedback_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: fromId
        schema:
          type: string
          format: uuid
      - in: query
        name: toId
        schema:
          type: string
          format: uuid
      tags:
      - feedback
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFeedbackList'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: feedback_create
      tags:
      - feedback
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FeedbackRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Feedback'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Feedback'
          description: The stored row, on a replay.
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /feedback/{id}:
    get:
      operationId: feedback_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - feedback
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Feedback'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: health_retrieve
      description: Responds 200 when the process can query PostgreSQL, and 503 otherwise.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /home:
    get:
      operationId: home_retrieve
      description: Everything that the caller's Home shows. A field for another role
        is absent.
      tags:
      - home
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Home'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /hotlists:
    get:
      operationId: hotlists_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - hotlists
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedHotlistList'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: hotlists_create
      tags:
      - hotlists
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HotlistRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Hotlist'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Hotlist'
          description: The stored row, on a replay.
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /hotlists/{id}:
    get:
      operationId: hotlists_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - hotlists
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Hotlist'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: hotlists_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - hotlists
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedHotlistRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Hotlist'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: hotlists_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - hotlists
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /hotlists/{id}/candidates:
    get:
      operationId: hotlists_candidates_retrieve
      description: The hotlist's candidates that the caller may still see, in its
        order, as one page.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - hotlists
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HotlistCandidates'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /imports:
    get:
      operationId: imports_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - imports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedImportSummaryList'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: imports_create
      description: Starts checking the file. Poll the import until its status is `ready`
        or `failed`.
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUploadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Import'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /imports/{id}:
    get:
      operationId: imports_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Import'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: imports_partial_update
      description: Changes how the file is read, and checks it again.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedImportOptionsRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Import'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: imports_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /imports/{id}/commit:
    post:
      operationId: imports_commit_create
      description: Starts saving the ready rows. A repeated request changes nothing.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Import'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /imports/{id}/refused-rows:
    get:
      operationId: imports_refused_rows_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /imports/{id}/undo:
    post:
      operationId: imports_undo_create
      description: Starts removing the imported records that nobody has edited or
        used.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Import'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /insights:
    get:
      operationId: insights_retrieve
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Any day in the period.
      - in: query
        name: period
        schema:
          enum:
          - week
          - month
          - quarter
          type: string
          x-spec-enum-id: 2e84f8ad07dc6514
          default: week
          minLength: 1
      tags:
      - insights
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TeamInsights'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /insights/{id}:
    get:
      operationId: insights_person_retrieve
      description: The caller's own figures or, for an admin, anyone's.
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Any day in the period.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: period
        schema:
          enum:
          - week
          - month
          - quarter
          type: string
          x-spec-enum-id: 2e84f8ad07dc6514
          default: week
          minLength: 1
      tags:
      - insights
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PersonInsights'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /insights/breakdown:
    get:
      operationId: insights_breakdown_retrieve
      description: The vendors or clients with the most submissions in the period.
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Any day in the period.
      - in: query
        name: group
        schema:
          enum:
          - vendor
          - client
          type: string
          x-spec-enum-id: 4b0506cbaa4a3ab8
          default: vendor
          minLength: 1
      - in: query
        name: period
        schema:
          enum:
          - week
          - month
          - quarter
          type: string
          x-spec-enum-id: 2e84f8ad07dc6514
          default: week
          minLength: 1
      tags:
      - insights
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Breakdown'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /interviews:
    get:
      operationId: interviews_list
      description: Upcoming interviews are listed earliest first, and all others latest
        first.
      parameters:
      - in: query
        name: candidateId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: dateFrom
        schema:
          type: string
          format: date
      - in: query
        name: dateTo
        schema:
          type: string
          format: date
      - in: query
        name: isCounted
        schema:
          type: boolean
        description: Omits cancelled and rescheduled interviews.
      - in: query
        name: needsOutcome
        schema:
          type: boolean
      - in: query
        name: outcome
        schema:
          type: array
          items:
            type: string
            x-spec-enum-id: f79cadf2d2fd4106
            enum:
            - cancelled
            - cleared
            - no_show
            - rejected
            - rescheduled
            - scheduled
        explode: true
        style: form
      - in: query
        name: period
        schema:
          type: string
          enum:
          - past
          - upcoming
      - in: query
        name: round
        schema:
          type: array
          items:
            type: string
            x-spec-enum-id: bf2653c9e7ee7fc5
            enum:
            - client
            - final
            - r1
            - r2
            - r3
            - screening
        explode: true
        style: form
      - in: query
        name: submissionId
        schema:
          type: string
          format: uuid
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
        description: The recruiter or the support person.
      tags:
      - interviews
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInterviewList'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: interviews_create
      tags:
      - interviews
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InterviewRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Interview'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Interview'
          description: The stored row, on a replay.
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /interviews/{id}:
    get:
      operationId: interviews_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - interviews
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Interview'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: interviews_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - interviews
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedInterviewRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Interview'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /interviews/clashes:
    get:
      operationId: interviews_clashes_retrieve
      description: Whether the candidate and the support person are free for an interview.
      parameters:
      - in: query
        name: candidateId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: durationMinutes
        schema:
          type: integer
          maximum: 480
          minimum: 5
        required: true
      - in: query
        name: id
        schema:
          type: string
          format: uuid
        description: The interview that is being edited.
      - in: query
        name: startsAt
        schema:
          type: string
          format: date-time
        required: true
      - in: query
        name: supportUserId
        schema:
          type: string
          format: uuid
      tags:
      - interviews
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InterviewClashes'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /leave:
    get:
      operationId: leave_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: b391b6736d09c105
          enum:
          - approved
          - cancelled
          - pending
          - rejected
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      tags:
      - leave
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLeaveList'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: leave_create
      tags:
      - leave
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LeaveRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Leave'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Leave'
          description: The stored row, on a replay.
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /leave/{id}:
    get:
      operationId: leave_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leave
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Leave'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /leave/{id}/approve:
    post:
      operationId: leave_approve_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leave
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DecisionRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Leave'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /leave/{id}/cancel:
    post:
      operationId: leave_cancel_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leave
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DecisionRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Leave'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /leave/{id}/reject:
    post:
      operationId: leave_reject_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leave
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DecisionRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Leave'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /leave/pending-count:
    get:
      operationId: leave_pending_count_retrieve
      tags:
      - leave
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RowCount'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /leave/summary:
    get:
      operationId: leave_summary_retrieve
      description: The caller's approved working days of leave in a calendar year.
      parameters:
      - in: query
        name: year
        schema:
          type: integer
          maximum: 2999
          minimum: 1970
      tags:
      - leave
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveSummary'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/password:
    post:
      operationId: me_password_create
      description: Ends every session of the caller except the current one.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChangePasswordRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/push-token:
    post:
      operationId: me_push_token_create
      description: Stores the device token of the caller's session.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushRegistration'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications:
    get:
      operationId: notifications_list
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: isUnread
        schema:
          type: boolean
      - in: query
        name: kind
        schema:
          type: string
          x-spec-enum-id: 5d40746e4eb687eb
          enum:
          - assignment
          - attendance
          - feedback
          - interview
          - leave
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/{id}/read:
    post:
      operationId: notifications_read_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/read-all:
    post:
      operationId: notifications_read_all_create
      description: Marks every item read, or only those that match targetId or noticeId.
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkReadRequest'
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/unread:
    get:
      operationId: notifications_unread_retrieve
      description: The newest unread items, and the unread count up to 100.
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationsHome'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /placements:
    get:
      operationId: placements_list
      description: A placement is created, changed and removed through its submission.
      parameters:
      - in: query
        name: candidateId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: dateFrom
        schema:
          type: string
          format: date
      - in: query
        name: dateTo
        schema:
          type: string
          format: date
      - in: query
        name: endsSoon
        schema:
          type: boolean
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      tags:
      - placements
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPlacementList'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /placements/{id}:
    get:
      operationId: placements_retrieve
      description: A placement is created, changed and removed through its submission.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - placements
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Placement'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rankings:
    get:
      operationId: rankings_retrieve
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Any day in the period.
      - in: query
        name: period
        schema:
          enum:
          - week
          - month
          type: string
          x-spec-enum-id: 1c756d8dbf92e66a
          default: week
          minLength: 1
      - in: query
        name: role
        schema:
          enum:
          - bench_sales
          - tech_recruiter
          - support
          - admin
          type: string
          x-spec-enum-id: a66040a8dced984f
          minLength: 1
      tags:
      - rankings
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Rankings'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rankings/{id}/records:
    get:
      operationId: rankings_records_list
      description: 'The records that count towards a score: the caller''s own or,
        for an admin, anyone''s.'
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Any day in the period.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: kind
        schema:
          enum:
          - submission
          - interview
          - placement
          type: string
          x-spec-enum-id: 7712c277497dc380
          default: submission
          minLength: 1
      - in: query
        name: period
        schema:
          enum:
          - week
          - month
          type: string
          x-spec-enum-id: 1c756d8dbf92e66a
          default: week
          minLength: 1
      tags:
      - rankings
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedScoreRecordList'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /requirements:
    get:
      operationId: requirements_list
      parameters:
      - in: query
        name: assigneeId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: hasNoSubmissions
        schema:
          type: boolean
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: array
          items:
            type: string
            x-spec-enum-id: a3a200b1e01dffb3
            enum:
            - closed
            - filled
            - on_hold
            - open
        explode: true
        style: form
      tags:
      - requirements
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRequirementList'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: requirements_create
      tags:
      - requirements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RequirementRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Requirement'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Requirement'
          description: The stored row, on a replay.
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /requirements/{id}:
    get:
      operationId: requirements_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requirements
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Requirement'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: requirements_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requirements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRequirementRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Requirement'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /requirements/{id}/matches:
    get:
      operationId: requirements_matches_retrieve
      description: The caller's candidates, ranked by the skills that they share with
        the requirement.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requirements
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CandidateMatchList'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /submissions:
    get:
      operationId: submissions_list
      parameters:
      - in: query
        name: candidateId
        schema:
          type: string
          format: uuid
      - in: query
        name: client
        schema:
          type: string
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: dateFrom
        schema:
          type: string
          format: date
      - in: query
        name: dateTo
        schema:
          type: string
          format: date
      - in: query
        name: isQuiet
        schema:
          type: boolean
      - in: query
        name: requirementId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          type: array
          items:
            type: string
            x-spec-enum-id: c6016ceb4d17e0cf
            enum:
            - interview
            - placed
            - rejected
            - submitted
            - withdrawn
        explode: true
        style: form
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      - in: query
        name: vendor
        schema:
          type: string
        description: Any part of vendorName.
      - in: query
        name: vendorName
        schema:
          type: string
      tags:
      - submissions
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSubmissionList'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: submissions_create
      tags:
      - submissions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SubmissionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Submission'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Submission'
          description: The stored row, on a replay.
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /submissions/{id}:
    get:
      operationId: submissions_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - submissions
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Submission'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: submissions_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - submissions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSubmissionRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Submission'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /submissions/duplicate-check:
    get:
      operationId: submissions_duplicate_check_retrieve
      description: The submission that one with these values would duplicate, if any.
      parameters:
      - in: query
        name: candidateId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: client
        schema:
          type: string
          minLength: 1
          maxLength: 120
        required: true
      - in: query
        name: id
        schema:
          type: string
          format: uuid
        description: The submission that is being edited.
      - in: query
        name: submittedAt
        schema:
          type: string
          format: date-time
      tags:
      - submissions
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DuplicateCheck'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /submissions/recent-jobs:
    get:
      operationId: submissions_recent_jobs_retrieve
      description: The jobs of the caller's newest submissions, for one-tap fills
        and suggestions.
      tags:
      - submissions
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecentJobList'
          description: ''
        4XX:
          description: A refusal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events:
    get:
      operationId: events_retrieve
      description: 'Server-sent events: `ready` once, then `change` with `{topics}`,
        and `heartbeat` while idle. A topic names a kind of record that changed. Events
        carry no record data.'
      tags:
      - events
      security:
      - jwtAuth: []
      responses:
        '200':
          description: The stream.
          content:
            text/event-stream:
              schema:
                type: string
components:
  schemas:
    AcceptInviteRequest:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        companyCode:
          type: string
          minLength: 1
          maxLength: 120
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
        inviteCode:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - companyCode
      - email
      - inviteCode
      - password
    AccountRequest:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        companyCode:
          type: string
          minLength: 1
          maxLength: 120
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - companyCode
      - email
    ActivityCounts:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        submissionCount:
          type: integer
        interviewCount:
          type: integer
        placementCount:
          type: integer
      required:
      - interviewCount
      - placementCount
      - submissionCount
    AdminOffice:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radiusM:
          type: integer
          maximum: 1000
          minimum: 50
        timeZone:
          type: string
          maxLength: 64
        lateThresholdTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]{1,6})?)?$
        workdayEndTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]{1,6})?)?$
        workingDays:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          maxItems: 7
          minItems: 1
        holidays:
          type: array
          items:
            $ref: '#/components/schemas/Holiday'
        userCount:
          type: integer
          readOnly: true
          default: 0
          description: Active users.
      required:
      - lat
      - lng
      - name
      - radiusM
      - timeZone
      - userCount
    AdminOfficeRequest:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radiusM:
          type: integer
          maximum: 1000
          minimum: 50
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        lateThresholdTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]{1,6})?)?$
        workdayEndTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]{1,6})?)?$
        workingDays:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          maxItems: 7
          minItems: 1
        holidays:
          type: array
          items:
            $ref: '#/components/schemas/HolidayRequest'
      required:
      - lat
      - lng
      - name
      - radiusM
      - timeZone
    AdminUser:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        companyId:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          maxLength: 254
        fullName:
          type: string
          maxLength: 120
        role:
          enum:
          - bench_sales
          - tech_recruiter
          - support
          - admin
          type: string
          x-spec-enum-id: a66040a8dced984f
        officeId:
          type: string
          format: uuid
          nullable: true
        officeName:
          type: string
          readOnly: true
          nullable: true
        weeklySubmissionTarget:
          type: integer
          maximum: 1000
          minimum: 0
          nullable: true
          description: Send null to follow the company's target for the role.
        hasCustomTarget:
          type: boolean
          readOnly: true
        active:
          type: boolean
        inviteStatus:
          enum:
          - accepted
          - pending
          - expired
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - companyId
      - createdAt
      - email
      - fullName
      - hasCustomTarget
      - id
      - inviteStatus
      - officeName
      - role
    Assignment:
      type: object
      description: A candidate with their current assignment. `id` is the candidate's.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        fullName:
          type: string
          readOnly: true
        skills:
          type: array
          items:
            type: string
            maxLength: 120
          readOnly: true
        experienceYears:
          type: number
          format: double
          maximum: 100
          minimum: -100
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
        visa:
          enum:
          - H1B
          - GC
          - USC
          - OPT
          - STEM_OPT
          - CPT
          - H4_EAD
          - GC_EAD
          - TN
          - L1
          - L2_EAD
          - E3
          - other
          type: string
          x-spec-enum-id: 6ee9b4395d3d7cfa
          readOnly: true
        status:
          enum:
          - available
          - on_bench
          - submitted
          - interviewing
          - placed
          - inactive
          type: string
          x-spec-enum-id: 8f27f9dc044c118b
          readOnly: true
        ownerId:
          type: string
          format: uuid
          readOnly: true
        ownerName:
          type: string
          readOnly: true
        assignedByName:
          type: string
          readOnly: true
        assignedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - assignedAt
      - assignedByName
      - experienceYears
      - fullName
      - id
      - ownerId
      - ownerName
      - skills
      - status
      - visa
    AssignmentBatchRequest:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        candidateIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
          minItems: 1
        userId:
          type: string
          format: uuid
      required:
      - candidateIds
      - userId
    AssignmentResult:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        assignedCount:
          type: integer
          description: The candidates whose owner changed.
      required:
      - assignedCount
    Attendance:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        companyId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        officeId:
          type: string
          format: uuid
        workDate:
          type: string
          format: date
        workdayEndsAt:
          type: string
          format: date-time
        checkInLat:
          type: number
          format: double
          nullable: true
        checkInLng:
          type: number
          format: double
          nullable: true
        checkOutLat:
          type: number
          format: double
          nullable: true
        checkOutLng:
          type: number
          format: double
          nullable: true
        timeZone:
          type: string
          maxLength: 64
        checkInAt:
          type: string
          format: date-time
        checkOutAt:
          type: string
          format: date-time
          nullable: true
        checkOutDistanceM:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
          nullable: true
        isCheckOutOutsideRadius:
          type: boolean
        isLate:
          type: boolean
        isCorrected:
          type: boolean
        isRemote:
          type: boolean
        status:
          enum:
          - present
          - late
          - incomplete
          type: string
          x-spec-enum-id: 3ca773d01c045523
        workedMinutes:
          type: integer
          nullable: true
      required:
      - checkInAt
      - companyId
      - id
      - isLate
      - officeId
      - status
      - timeZone
      - userId
      - workDate
      - workdayEndsAt
      - workedMinutes
    AttendanceCalendar:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        user:
          $ref: '#/components/schemas/TeamMember'
        timeZone:
          type: string
        currentDate:
          type: string
          format: date
        days:
          type: array
          items:
            $ref: '#/components/schemas/AttendanceDay'
        totals:
          $ref: '#/components/schemas/AttendanceTotals'
        pendingCorrectionDates:
          type: array
          items:
            type: string
            format: date
      required:
      - currentDate
      - days
      - pendingCorrectionDates
      - timeZone
      - totals
      - user
    AttendanceDay:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        date:
          type: string
          format: date
        status:
          enum:
          - present
          - late
          - incomplete
          - leave
          - holiday
          - day_off
          - absent
          - not_checked_in
          - not_due
          - untracked
          type: string
          x-spec-enum-id: 169a71942469e794
        attendance:
          allOf:
          - $ref: '#/components/schemas/AttendanceTimes'
          nullable: true
        leave:
          allOf:
          - $ref: '#/components/schemas/DayLeave'
          nullable: true
        holidayName:
          type: string
          nullable: true
      required:
      - attendance
      - date
      - holidayName
      - leave
      - status
    AttendanceTimes:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        timeZone:
          type: string
          maxLength: 64
        checkInAt:
          type: string
          format: date-time
        checkOutAt:
          type: string
          format: date-time
          nullable: true
        checkOutDistanceM:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
          nullable: true
        isCheckOutOutsideRadius:
          type: boolean
        isLate:
          type: boolean
        isCorrected:
          type: boolean
        isRemote:
          type: boolean
        status:
          enum:
          - present
          - late
          - incomplete
          type: string
          x-spec-enum-id: 3ca773d01c045523
        workedMinutes:
          type: integer
          nullable: true
      required:
      - checkInAt
      - isLate
      - status
      - timeZone
      - workedMinutes
    AttendanceToday:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        day:
          $ref: '#/components/schemas/AttendanceDay'
        dueAt:
          type: string
          format: date-time
          description: A later check-in is late.
        endsAt:
          type: string
          format: date-time
          description: The start of the next work day.
      required:
      - day
      - dueAt
      - endsAt
    AttendanceTotals:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        checkedInCount:
          type: integer
        onTimeCount:
          type: integer
        lateCount:
          type: integer
        incompleteCount:
          type: integer
        leaveDayCount:
          type: number
          format: double
        absentDayCount:
          type: number
          format: double
        workedMinutes:
          type: integer
      required:
      - absentDayCount
      - checkedInCount
      - incompleteCount
      - lateCount
      - leaveDayCount
      - onTimeCount
      - workedMinutes
    Breakdown:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        groups:
          type: array
          items:
            $ref: '#/components/schemas/GroupFunnel'
      required:
      - groups
    Candidate:
      type: object
      description: Base for a SyncedModel. Meta.fields must list id, updated_at and
        write_id.
      properties:
        id:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
          readOnly: true
        ownerId:
          type: string
          format: uuid
        supportUserId:
          type: string
          format: uuid
          nullable: true
        fullName:
          type: string
          maxLength: 120
        jobTitle:
          type: string
          maxLength: 120
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          maxLength: 40
        skills:
          type: array
          items:
            type: string
            maxLength: 120
          maxItems: 15
          minItems: 1
        experienceYears:
          type: number
          format: double
          maximum: 50
          minimum: 0
        visa:
          enum:
          - H1B
          - GC
          - USC
          - OPT
          - STEM_OPT
          - CPT
          - H4_EAD
          - GC_EAD
          - TN
          - L1
          - L2_EAD
          - E3
          - other
          type: string
          x-spec-enum-id: 6ee9b4395d3d7cfa
        visaExpiresOn:
          type: string
          format: date
          nullable: true
        location:
          type: string
          maxLength: 120
        relocate:
          type: boolean
        relocationNote:
          type: string
          maxLength: 120
        rate:
          type: number
          format: double
          maximum: 500
          minimum: 0
          nullable: true
        rateTerms:
          enum:
          - c2c
          - w2
          - '1099'
          - ''
          - null
          type: string
          x-spec-enum-id: 697f37558659ada6
          nullable: true
        availableFrom:
          type: string
          format: date
          nullable: true
        benchSince:
          type: string
          format: date
          nullable: true
        status:
          enum:
          - available
          - on_bench
          - submitted
          - interviewing
          - placed
          - inactive
          type: string
          x-spec-enum-id: 8f27f9dc044c118b
        notes:
          type: string
          maxLength: 4000
        resume:
          allOf:
          - $ref: '#/components/schemas/Resume'
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
      required:
      - companyId
      - createdAt
      - experienceYears
      - fullName
      - location
      - skills
      - visa
    CandidateMatch:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        candidate:
          $ref: '#/components/schemas/Candidate'
        sharedSkills:
          type: array
          items:
            type: string
        isSubmitted:
          type: boolean
      required:
      - candidate
      - isSubmitted
      - sharedSkills
    CandidateMatchList:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        matches:
          type: array
          items:
            $ref: '#/components/schemas/CandidateMatch'
      required:
      - matches
    CandidateRequest:
      type: object
      description: Base for a SyncedModel. Meta.fields must list id, updated_at and
        write_id.
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        supportUserId:
          type: string
          format: uuid
          nullable: true
        fullName:
          type: string
          minLength: 1
          maxLength: 120
        jobTitle:
          type: string
          maxLength: 120
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          maxLength: 40
        skills:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 120
          maxItems: 15
          minItems: 1
        experienceYears:
          type: number
          format: double
          maximum: 50
          minimum: 0
        visa:
          enum:
          - H1B
          - GC
          - USC
          - OPT
          - STEM_OPT
          - CPT
          - H4_EAD
          - GC_EAD
          - TN
          - L1
          - L2_EAD
          - E3
          - other
          type: string
          x-spec-enum-id: 6ee9b4395d3d7cfa
        visaExpiresOn:
          type: string
          format: date
          nullable: true
        location:
          type: string
          minLength: 1
          maxLength: 120
        relocate:
          type: boolean
        relocationNote:
          type: string
          maxLength: 120
        rate:
          type: number
          format: double
          maximum: 500
          minimum: 0
          nullable: true
        rateTerms:
          enum:
          - c2c
          - w2
          - '1099'
          - ''
          - null
          type: string
          x-spec-enum-id: 697f37558659ada6
          nullable: true
        availableFrom:
          type: string
          format: date
          nullable: true
        benchSince:
          type: string
          format: date
          nullable: true
        status:
          enum:
          - available
          - on_bench
          - submitted
          - interviewing
          - placed
          - inactive
          type: string
          x-spec-enum-id: 8f27f9dc044c118b
        notes:
          type: string
          maxLength: 4000
        updatedAt:
          type: string
          format: date-time
        writeId:
          type: string
          format: uuid
          writeOnly: true
      required:
      - experienceYears
      - fullName
      - location
      - skills
      - visa
    ChangePasswordRequest:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 128
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - currentPassword
      - password
    Colleague:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        fullName:
          type: string
          readOnly: true
        role:
          enum:
          - bench_sales
          - tech_recruiter
          - support
          - admin
          type: string
          x-spec-enum-id: a66040a8dced984f
          readOnly: true
        active:
          type: boolean
          readOnly: true
      required:
      - active
      - fullName
      - id
      - role
    Company:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        code:
          type: string
          readOnly: true
        allowedDomains:
          type: array
          items:
            type: string
            pattern: ^[a-zA-Z0-9](?:[a-zA-Z0-9-]{0,61}[a-zA-Z0-9])?(?:\.(?!-)[a-zA-Z0-9-]{1,63}(?<!-))*\.(?!-)(?:[a-zA-Z0-9-]{2,63})(?<!-)\.?$
            maxLength: 253
          maxItems: 20
          minItems: 1
        timeZone:
          type: string
          maxLength: 64
        weekStartsOn:
          type: integer
          maximum: 6
          minimum: 0
        pointWeights:
          $ref: '#/components/schemas/PointWeights'
        weeklyTargets:
          $ref: '#/components/schemas/WeeklyTargets'
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - allowedDomains
      - code
      - createdAt
      - id
      - name
      - pointWeights
      - timeZone
      - weeklyTargets
    CompanyCode:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        name:
          type: string
          readOnly: true
      required:
      - name
    CompanyCodeRequest:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        code:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 120
      required:
      - code
    Correction:
      type: object
      description: '`checkInTime` and `checkOutTime` are wall times at the office,
        within the work day.'
      properties:
        id:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
          readOnly: true
        userId:
          type: string
          format: uuid
          readOnly: true
        userName:
          type: string
          readOnly: true
        userRole:
          type: string
          readOnly: true
        reason:
          type: string
          maxLength: 120
        status:
          enum:
          - pending
          - approved
          - rejected
          - cancelled
          type: string
          x-spec-enum-id: b391b6736d09c105
          readOnly: true
        reviewerId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        reviewerName:
          type: string
          readOnly: true
          nullable: true
        reviewerComment:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        kind:
          enum:
          - missed_check_in
          - missed_check_out
          - remote_day
          type: string
          x-spec-enum-id: 806cf6355c2b6100
        workDate:
          type: string
          format: date
        timeZone:
          type: string
          readOnly: true
        checkInAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        checkOutAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        recordedCheckInAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        recordedCheckOutAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - checkInAt
      - checkOutAt
      - companyId
      - createdAt
      - kind
      - reason
      - recordedCheckInAt
      - recordedCheckOutAt
      - reviewerComment
      - reviewerId
      - reviewerName
      - status
      - timeZone
      - userId
      - userName
      - userRole
      - workDate
    CorrectionRequest:
      type: object
      description: '`checkInTime` and `checkOutTime` are wall times at the office,
        within the work day.'
      properties:
        id:
          type: string
          format: uuid
        reason:
          type: string
          minLength: 1
          maxLength: 120
        kind:
          enum:
          - missed_check_in
          - missed_check_out
          - remote_day
          type: string
          x-spec-enum-id: 806cf6355c2b6100
        workDate:
          type: string
          format: date
        checkInTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]{1,6})?)?$
          writeOnly: true
          nullable: true
        checkOutTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]{1,6})?)?$
          writeOnly: true
          nullable: true
      required:
      - kind
      - reason
      - workDate
    CurrentUser:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        fullName:
          type: string
          readOnly: true
        role:
          enum:
          - bench_sales
          - tech_recruiter
          - support
          - admin
          type: string
          x-spec-enum-id: a66040a8dced984f
          readOnly: true
        weeklySubmissionTarget:
          type: integer
          readOnly: true
        active:
          type: boolean
          readOnly: true
        companyId:
          type: string
          format: uuid
          readOnly: true
        company:
          allOf:
          - $ref: '#/components/schemas/Company'
          readOnly: true
        officeId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        office:
          allOf:
          - $ref: '#/components/schemas/Office'
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - active
      - company
      - companyId
      - createdAt
      - email
      - fullName
      - id
      - office
      - officeId
      - role
      - weeklySubmissionTarget
    DayLeave:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        type:
          enum:
          - casual
          - sick
          - earned
          - unpaid
          type: string
          x-spec-enum-id: 5c7cffd829f1d856
        halfDay:
          type: boolean
      required:
      - halfDay
      - type
    DecisionRequest:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        reviewerComment:
          type: string
          default: ''
          maxLength: 500
    DiagnosticReportRequest:
      type: object
      description: No field takes free text, because an error message can quote record
        data.
      properties:
        errorName:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_.-]{1,60}$
        frames:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^[A-Za-z0-9_.$<>?]{1,80}:[0-9]{1,9}:[0-9]{1,9}$
          description: Stack frames as function:line:column.
          maxItems: 30
        isFatal:
          type: boolean
        screenName:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_.-]{1,60}$
        appVersion:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_.-]{1,60}$
        platform:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_.-]{1,60}$
        osVersion:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_.-]{1,60}$
      required:
      - appVersion
      - errorName
      - frames
      - isFatal
      - platform
    DuplicateCheck:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        duplicateOf:
          allOf:
          - $ref: '#/components/schemas/Submission'
          nullable: true
      required:
      - duplicateOf
    Error:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        context:
          type: object
          additionalProperties: {}
      required:
      - code
      - detail
    Feedback:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        id:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
          readOnly: true
        fromId:
          type: string
          format: uuid
          readOnly: true
        fromName:
          type: string
          readOnly: true
        toId:
          type: string
          format: uuid
        toName:
          type: string
          readOnly: true
        text:
          type: string
          maxLength: 4000
        targetType:
          enum:
          - candidate
          - submission
          - interview
          - requirement
          - null
          type: string
          x-spec-enum-id: c531cbca0b8bfb3f
          nullable: true
        targetId:
          type: string
          format: uuid
          nullable: true
        targetLabel:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - companyId
      - createdAt
      - fromId
      - fromName
      - targetLabel
      - text
      - toId
      - toName
    FeedbackRequest:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        id:
          type: string
          format: uuid
        toId:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 4000
        targetType:
          enum:
          - candidate
          - submission
          - interview
          - requirement
          - null
          type: string
          x-spec-enum-id: c531cbca0b8bfb3f
          nullable: true
        targetId:
          type: string
          format: uuid
          nullable: true
      required:
      - text
      - toId
    FieldChange:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        field:
          type: string
        oldValue:
          nullable: true
        newValue:
          nullable: true
      required:
      - field
      - newValue
      - oldValue
    Funnel:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        submittedCount:
          type: integer
        interviewedCount:
          type: integer
        placedCount:
          type: integer
      required:
      - interviewedCount
      - placedCount
      - submittedCount
    GroupFunnel:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        submittedCount:
          type: integer
        interviewedCount:
          type: integer
        placedCount:
          type: integer
        name:
          type: string
      required:
      - interviewedCount
      - name
      - placedCount
      - submittedCount
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Holiday:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        date:
          type: string
          format: date
        name:
          type: string
          maxLength: 120
      required:
      - date
      - name
    HolidayRequest:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        date:
          type: string
          format: date
        name:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - date
      - name
    Home:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        setupChecklist:
          $ref: '#/components/schemas/SetupChecklist'
        unreadNotificationCount:
          type: integer
          maximum: 100
        unreadNotifications:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        assignedRequirements:
          type: array
          items:
            $ref: '#/components/schemas/Requirement'
        currentInterviews:
          type: array
          items:
            $ref: '#/components/schemas/Interview'
        upcomingInterviews:
          type: array
          items:
            $ref: '#/components/schemas/Interview'
        interviewsNeedingOutcome:
          type: array
          items:
            $ref: '#/components/schemas/Interview'
          description: For a Support Specialist.
        attendanceToday:
          $ref: '#/components/schemas/AttendanceToday'
        checkedInCount:
          type: integer
        lateCount:
          type: integer
        onLeaveCount:
          type: integer
        notCheckedIn:
          type: array
          items:
            $ref: '#/components/schemas/NotCheckedInUser'
        pendingLeaveCount:
          type: integer
        oldestPendingLeaveAt:
          type: string
          format: date-time
          nullable: true
        pendingCorrectionCount:
          type: integer
        companyDate:
          type: string
          format: date
          description: Today, in company time.
        teamToday:
          allOf:
          - $ref: '#/components/schemas/ActivityCounts'
          description: For admins.
        weeklySubmissionCount:
          type: integer
        weeklySubmissionTarget:
          type: integer
        weeklyRanking:
          $ref: '#/components/schemas/RankingRow'
        weeklyTrend:
          $ref: '#/components/schemas/Trend'
        missingOutcomeCount:
          type: integer
          maximum: 100
        quietSubmissionCount:
          type: integer
          maximum: 100
        unsubmittedRequirementCount:
          type: integer
          maximum: 100
        idleCandidateCount:
          type: integer
          maximum: 100
        expiringVisaCount:
          type: integer
          maximum: 100
        endingPlacementCount:
          type: integer
          maximum: 100
      required:
      - attendanceToday
      - companyDate
      - currentInterviews
      - unreadNotificationCount
      - unreadNotifications
      - upcomingInterviews
    Hotlist:
      type: object
      description: Base for a SyncedModel. Meta.fields must list id, updated_at and
        write_id.
      properties:
        id:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
          readOnly: true
        userId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        candidateIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
      required:
      - candidateIds
      - companyId
      - createdAt
      - name
      - userId
    HotlistCandidates:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Candidate'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    HotlistRequest:
      type: object
      description: Base for a SyncedModel. Meta.fields must list id, updated_at and
        write_id.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        candidateIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        updatedAt:
          type: string
          format: date-time
        writeId:
          type: string
          format: uuid
          writeOnly: true
      required:
      - candidateIds
      - name
    Import:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - candidates
          - submissions
          - users
          type: string
          x-spec-enum-id: 6eb5da123e3e83c4
          readOnly: true
        fileName:
          type: string
          readOnly: true
        userName:
          type: string
          readOnly: true
        status:
          enum:
          - checking
          - ready
          - importing
          - completed
          - undoing
          - undone
          - failed
          type: string
          x-spec-enum-id: 7eae368bb7344bbf
          readOnly: true
        failureMessage:
          type: string
          readOnly: true
        validRowCount:
          type: integer
          readOnly: true
        duplicateRowCount:
          type: integer
          readOnly: true
        errorRowCount:
          type: integer
          readOnly: true
        removedRowCount:
          type: integer
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        committedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        progress:
          type: number
          format: double
          readOnly: true
        sheetIndex:
          type: integer
          readOnly: true
        dateOrder:
          enum:
          - month_first
          - day_first
          - null
          type: string
          x-spec-enum-id: 5be3e54f260bcb88
          readOnly: true
          nullable: true
        answers:
          type: array
          items:
            $ref: '#/components/schemas/ImportAnswer'
          readOnly: true
        preview:
          allOf:
          - $ref: '#/components/schemas/ImportPreview'
          readOnly: true
          nullable: true
        hasRefusedRows:
          type: boolean
          readOnly: true
      required:
      - answers
      - committedAt
      - createdAt
      - dateOrder
      - duplicateRowCount
      - errorRowCount
      - failureMessage
      - fileName
      - hasRefusedRows
      - id
      - kind
      - preview
      - progress
      - removedRowCount
      - sheetIndex
      - status
      - userName
      - validRowCount
    ImportAnswer:
      type: object
      description: Reads `replacement` wherever the column of `field` holds `value`.
        `label` is for display.
      properties:
        field:
          type: string
          maxLength: 40
        value:
          type: string
          maxLength: 1000
        replacement:
          type: string
          maxLength: 1000
        label:
          type: string
          maxLength: 1000
      required:
      - field
      - replacement
      - value
    ImportAnswerRequest:
      type: object
      description: Reads `replacement` wherever the column of `field` holds `value`.
        `label` is for display.
      properties:
        field:
          type: string
          minLength: 1
          maxLength: 40
        value:
          type: string
          maxLength: 1000
        replacement:
          type: string
          maxLength: 1000
        label:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - field
      - replacement
      - value
    ImportChoice:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        value:
          type: string
        label:
          type: string
      required:
      - label
      - value
    ImportColumn:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        heading:
          type: string
        example:
          type: string
        field:
          type: string
          nullable: true
      required:
      - example
      - field
      - heading
    ImportIssue:
      type: object
      description: One refused value, with the first of the rows that hold it.
      properties:
        field:
          type: string
          nullable: true
        column:
          type: string
          nullable: true
        value:
          type: string
        message:
          type: string
        hint:
          type: string
        choices:
          type: array
          items:
            $ref: '#/components/schemas/ImportChoice'
        canAnswer:
          type: boolean
        rowNumbers:
          type: array
          items:
            type: integer
        rowCount:
          type: integer
      required:
      - canAnswer
      - choices
      - column
      - field
      - hint
      - message
      - rowCount
      - rowNumbers
      - value
    ImportPreview:
      type: object
      description: '`issues`, `readyRows` and `duplicateRows` hold the first 100 of
        each.'
      properties:
        sheets:
          type: array
          items:
            $ref: '#/components/schemas/ImportSheet'
        headingRowNumber:
          type: integer
        sensitiveHeadings:
          type: array
          items:
            type: string
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        targetFields:
          type: array
          items:
            $ref: '#/components/schemas/ImportTargetField'
        ambiguousDate:
          type: string
          nullable: true
          description: A date of the file that cannot be read without `dateOrder`.
        issues:
          type: array
          items:
            $ref: '#/components/schemas/ImportIssue'
        readyRows:
          type: array
          items:
            $ref: '#/components/schemas/ImportRow'
        duplicateRows:
          type: array
          items:
            $ref: '#/components/schemas/ImportRow'
      required:
      - ambiguousDate
      - columns
      - duplicateRows
      - headingRowNumber
      - issues
      - readyRows
      - sensitiveHeadings
      - sheets
      - targetFields
    ImportRow:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        rowNumber:
          type: integer
        title:
          type: string
        details:
          type: array
          items:
            type: string
        originalRowNumber:
          type: integer
          nullable: true
      required:
      - details
      - originalRowNumber
      - rowNumber
      - title
    ImportSheet:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        index:
          type: integer
        name:
          type: string
        rowCount:
          type: integer
        refusalMessage:
          type: string
      required:
      - index
      - name
      - refusalMessage
      - rowCount
    ImportSummary:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - candidates
          - submissions
          - users
          type: string
          x-spec-enum-id: 6eb5da123e3e83c4
          readOnly: true
        fileName:
          type: string
          readOnly: true
        userName:
          type: string
          readOnly: true
        status:
          enum:
          - checking
          - ready
          - importing
          - completed
          - undoing
          - undone
          - failed
          type: string
          x-spec-enum-id: 7eae368bb7344bbf
          readOnly: true
        failureMessage:
          type: string
          readOnly: true
        validRowCount:
          type: integer
          readOnly: true
        duplicateRowCount:
          type: integer
          readOnly: true
        errorRowCount:
          type: integer
          readOnly: true
        removedRowCount:
          type: integer
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        committedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - committedAt
      - createdAt
      - duplicateRowCount
      - errorRowCount
      - failureMessage
      - fileName
      - id
      - kind
      - removedRowCount
      - status
      - userName
      - validRowCount
    ImportTargetField:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        name:
          type: string
        label:
          type: string
        isRequired:
          type: boolean
        choices:
          type: array
          items:
            $ref: '#/components/schemas/ImportChoice'
      required:
      - choices
      - isRequired
      - label
      - name
    ImportUploadRequest:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        kind:
          enum:
          - candidates
          - submissions
          - users
          type: string
          x-spec-enum-id: 6eb5da123e3e83c4
        file:
          type: string
          format: binary
      required:
      - file
      - kind
    Interview:
      type: object
      description: Base for a SyncedModel. Meta.fields must list id, updated_at and
        write_id.
      properties:
        id:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
          readOnly: true
        userId:
          type: string
          format: uuid
          readOnly: true
          description: The recruiter.
        supportUserId:
          type: string
          format: uuid
          nullable: true
        candidateId:
          type: string
          format: uuid
          description: Ignored in an edit.
        candidateName:
          type: string
          readOnly: true
        submissionId:
          type: string
          format: uuid
          nullable: true
        client:
          type: string
          maxLength: 120
        vendorName:
          type: string
          maxLength: 120
        round:
          enum:
          - screening
          - r1
          - r2
          - r3
          - final
          - client
          type: string
          x-spec-enum-id: bf2653c9e7ee7fc5
        startsAt:
          type: string
          format: date-time
        timeZone:
          type: string
          maxLength: 64
        durationMinutes:
          type: integer
          maximum: 480
          minimum: 5
        mode:
          enum:
          - phone
          - video
          - onsite
          type: string
          x-spec-enum-id: a481a4d0711debe1
        meetingUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 2000
          - type: string
            maxLength: 0
        note:
          type: string
          maxLength: 4000
        outcome:
          enum:
          - scheduled
          - cleared
          - rejected
          - no_show
          - rescheduled
          - cancelled
          type: string
          x-spec-enum-id: f79cadf2d2fd4106
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
      required:
      - candidateId
      - candidateName
      - client
      - companyId
      - createdAt
      - mode
      - round
      - startsAt
      - timeZone
      - userId
    InterviewClashes:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        isCandidateBusy:
          type: boolean
        candidateInterview:
          allOf:
          - $ref: '#/components/schemas/Interview'
          nullable: true
          description: The first overlapping interview that the caller may see.
        supportAvailability:
          enum:
          - free
          - busy
          - away
          - null
          type: string
          x-spec-enum-id: a7bdb1e2d83ad261
          nullable: true
      required:
      - candidateInterview
      - isCandidateBusy
      - supportAvailability
    InterviewRequest:
      type: object
      description: Base for a SyncedModel. Meta.fields must list id, updated_at and
        write_id.
      properties:
        id:
          type: string
          format: uuid
        supportUserId:
          type: string
          format: uuid
          nullable: true
        candidateId:
          type: string
          format: uuid
          description: Ignored in an edit.
        submissionId:
          type: string
          format: uuid
          nullable: true
        client:
          type: string
          minLength: 1
          maxLength: 120
        vendorName:
          type: string
          maxLength: 120
        round:
          enum:
          - screening
          - r1
          - r2
          - r3
          - final
          - client
          type: string
          x-spec-enum-id: bf2653c9e7ee7fc5
        startsAt:
          type: string
          format: date-time
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        durationMinutes:
          type: integer
          maximum: 480
          minimum: 5
        mode:
          enum:
          - phone
          - video
          - onsite
          type: string
          x-spec-enum-id: a481a4d0711debe1
        meetingUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 2000
          - type: string
            maxLength: 0
        note:
          type: string
          maxLength: 4000
        outcome:
          enum:
          - scheduled
          - cleared
          - rejected
          - no_show
          - rescheduled
          - cancelled
          type: string
          x-spec-enum-id: f79cadf2d2fd4106
        updatedAt:
          type: string
          format: date-time
        writeId:
          type: string
          format: uuid
          writeOnly: true
      required:
      - candidateId
      - client
      - mode
      - round
      - startsAt
      - timeZone
    InvitedUser:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        id:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          maxLength: 254
        fullName:
          type: string
          maxLength: 120
        role:
          enum:
          - bench_sales
          - tech_recruiter
          - support
          - admin
          type: string
          x-spec-enum-id: a66040a8dced984f
        officeId:
          type: string
          format: uuid
          nullable: true
        officeName:
          type: string
          readOnly: true
          nullable: true
        weeklySubmissionTarget:
          type: integer
          maximum: 1000
          minimum: 0
          nullable: true
          description: Send null to follow the company's target for the role.
        hasCustomTarget:
          type: boolean
          readOnly: true
        active:
          type: boolean
        inviteStatus:
          enum:
          - accepted
          - pending
          - expired
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        inviteCode:
          type: string
          readOnly: true
          nullable: true
          description: 'Returned once: null on a replay.'
      required:
      - companyId
      - createdAt
      - email
      - fullName
      - hasCustomTarget
      - inviteCode
      - inviteStatus
      - officeName
      - role
    InvitedUserRequest:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        fullName:
          type: string
          minLength: 1
          maxLength: 120
        role:
          enum:
          - bench_sales
          - tech_recruiter
          - support
          - admin
          type: string
          x-spec-enum-id: a66040a8dced984f
        officeId:
          type: string
          format: uuid
          nullable: true
        weeklySubmissionTarget:
          type: integer
          maximum: 1000
          minimum: 0
          nullable: true
          description: Send null to follow the company's target for the role.
        active:
          type: boolean
      required:
      - email
      - fullName
      - role
    Leave:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        id:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
          readOnly: true
        userId:
          type: string
          format: uuid
          readOnly: true
        userName:
          type: string
          readOnly: true
        userRole:
          type: string
          readOnly: true
        reason:
          type: string
          maxLength: 120
        status:
          enum:
          - pending
          - approved
          - rejected
          - cancelled
          type: string
          x-spec-enum-id: b391b6736d09c105
          readOnly: true
        reviewerId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        reviewerName:
          type: string
          readOnly: true
          nullable: true
        reviewerComment:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        type:
          enum:
          - casual
          - sick
          - earned
          - unpaid
          type: string
          x-spec-enum-id: 5c7cffd829f1d856
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        halfDay:
          type: boolean
        dayCount:
          type: number
          format: double
          readOnly: true
        overlaps:
          type: array
          items:
            $ref: '#/components/schemas/LeaveOverlap'
          readOnly: true
          description: Up to 6 colleagues' requests on these dates, in an admin's
            pending queue only.
      required:
      - companyId
      - createdAt
      - dayCount
      - endDate
      - overlaps
      - reason
      - reviewerComment
      - reviewerId
      - reviewerName
      - startDate
      - status
      - type
      - userId
      - userName
      - userRole
    LeaveOverlap:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        userName:
          type: string
        status:
          enum:
          - pending
          - approved
          - rejected
          - cancelled
          type: string
          x-spec-enum-id: b391b6736d09c105
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
      required:
      - endDate
      - startDate
      - status
      - userName
    LeaveOverlapRequest:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        userName:
          type: string
          minLength: 1
        status:
          enum:
          - pending
          - approved
          - rejected
          - cancelled
          type: string
          x-spec-enum-id: b391b6736d09c105
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
      required:
      - endDate
      - startDate
      - status
      - userName
    LeaveRequest:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        id:
          type: string
          format: uuid
        reason:
          type: string
          minLength: 1
          maxLength: 120
        type:
          enum:
          - casual
          - sick
          - earned
          - unpaid
          type: string
          x-spec-enum-id: 5c7cffd829f1d856
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        halfDay:
          type: boolean
      required:
      - endDate
      - reason
      - startDate
      - type
    LeaveSummary:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        year:
          type: integer
        dayCountsByType:
          type: object
          additionalProperties:
            type: number
            format: double
      required:
      - dayCountsByType
      - year
    LoginRequest:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        companyCode:
          type: string
          minLength: 1
          maxLength: 120
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - companyCode
      - email
      - password
    MarkReadRequest:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        targetId:
          type: string
          format: uuid
        noticeId:
          type: string
          minLength: 1
          description: Of a reminder that the phone scheduled.
    NotCheckedInUser:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        role:
          enum:
          - bench_sales
          - tech_recruiter
          - support
          - admin
          type: string
          x-spec-enum-id: a66040a8dced984f
        officeName:
          type: string
          nullable: true
        isDue:
          type: boolean
        dueAt:
          type: string
          format: date-time
      required:
      - dueAt
      - fullName
      - id
      - isDue
      - officeName
      - role
    Notification:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        companyId:
          type: string
          format: uuid
          readOnly: true
        userId:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - feedback
          - assignment
          - interview
          - leave
          - attendance
          type: string
          x-spec-enum-id: 5d40746e4eb687eb
        title:
          type: string
        body:
          type: string
        targetType:
          type: string
          maxLength: 30
        targetId:
          type: string
          format: uuid
        noticeId:
          type: string
          readOnly: true
        lockScreenBody:
          type: string
          readOnly: true
        readAt:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - body
      - companyId
      - createdAt
      - id
      - kind
      - lockScreenBody
      - noticeId
      - targetId
      - targetType
      - title
      - userId
    NotificationsHome:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        unreadNotificationCount:
          type: integer
          maximum: 100
        unreadNotifications:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
      required:
      - unreadNotificationCount
      - unreadNotifications
    Office:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radiusM:
          type: integer
          maximum: 1000
          minimum: 50
        timeZone:
          type: string
          maxLength: 64
        lateThresholdTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]{1,6})?)?$
        workdayEndTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]{1,6})?)?$
        workingDays:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
            title: Working days
      required:
      - id
      - lat
      - lng
      - name
      - radiusM
      - timeZone
    OpenWork:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        candidateCount:
          type: integer
        interviewCount:
          type: integer
        requirementCount:
          type: integer
      required:
      - candidateCount
      - interviewCount
      - requirementCount
    PaginatedAdminOfficeList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AdminOffice'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedAdminUserList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AdminUser'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedAssignmentList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Assignment'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedAttendanceList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Attendance'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedCandidateList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Candidate'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedColleagueList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Colleague'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedCorrectionList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Correction'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedFeedbackList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Feedback'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedHotlistList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Hotlist'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedImportSummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ImportSummary'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedInterviewList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Interview'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedLeaveList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Leave'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedNotificationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedPlacementList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Placement'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedRequirementList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Requirement'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedScoreRecordList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ScoreRecord'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedSubmissionList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Submission'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedTeamMemberTotalsList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TeamMemberTotals'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedTimelineEntryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TimelineEntry'
        next:
          type: string
          format: uri
          nullable: true
    PatchedAdminOfficeRequest:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radiusM:
          type: integer
          maximum: 1000
          minimum: 50
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        lateThresholdTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]{1,6})?)?$
        workdayEndTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]{1,6})?)?$
        workingDays:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          maxItems: 7
          minItems: 1
        holidays:
          type: array
          items:
            $ref: '#/components/schemas/HolidayRequest'
    PatchedCandidateRequest:
      type: object
      description: Base for a SyncedModel. Meta.fields must list id, updated_at and
        write_id.
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        supportUserId:
          type: string
          format: uuid
          nullable: true
        fullName:
          type: string
          minLength: 1
          maxLength: 120
        jobTitle:
          type: string
          maxLength: 120
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          maxLength: 40
        skills:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 120
          maxItems: 15
          minItems: 1
        experienceYears:
          type: number
          format: double
          maximum: 50
          minimum: 0
        visa:
          enum:
          - H1B
          - GC
          - USC
          - OPT
          - STEM_OPT
          - CPT
          - H4_EAD
          - GC_EAD
          - TN
          - L1
          - L2_EAD
          - E3
          - other
          type: string
          x-spec-enum-id: 6ee9b4395d3d7cfa
        visaExpiresOn:
          type: string
          format: date
          nullable: true
        location:
          type: string
          minLength: 1
          maxLength: 120
        relocate:
          type: boolean
        relocationNote:
          type: string
          maxLength: 120
        rate:
          type: number
          format: double
          maximum: 500
          minimum: 0
          nullable: true
        rateTerms:
          enum:
          - c2c
          - w2
          - '1099'
          - ''
          - null
          type: string
          x-spec-enum-id: 697f37558659ada6
          nullable: true
        availableFrom:
          type: string
          format: date
          nullable: true
        benchSince:
          type: string
          format: date
          nullable: true
        status:
          enum:
          - available
          - on_bench
          - submitted
          - interviewing
          - placed
          - inactive
          type: string
          x-spec-enum-id: 8f27f9dc044c118b
        notes:
          type: string
          maxLength: 4000
        updatedAt:
          type: string
          format: date-time
        writeId:
          type: string
          format: uuid
          writeOnly: true
    PatchedCompanyRequest:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        allowedDomains:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^[a-zA-Z0-9](?:[a-zA-Z0-9-]{0,61}[a-zA-Z0-9])?(?:\.(?!-)[a-zA-Z0-9-]{1,63}(?<!-))*\.(?!-)(?:[a-zA-Z0-9-]{2,63})(?<!-)\.?$
            maxLength: 253
          maxItems: 20
          minItems: 1
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        weekStartsOn:
          type: integer
          maximum: 6
          minimum: 0
        pointWeights:
          $ref: '#/components/schemas/PointWeightsRequest'
        weeklyTargets:
          $ref: '#/components/schemas/WeeklyTargetsRequest'
    PatchedHotlistRequest:
      type: object
      description: Base for a SyncedModel. Meta.fields must list id, updated_at and
        write_id.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        candidateIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        updatedAt:
          type: string
          format: date-time
        writeId:
          type: string
          format: uuid
          writeOnly: true
    PatchedImportOptionsRequest:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        sheetIndex:
          type: integer
          minimum: 0
        mapping:
          type: array
          items:
            type: string
            nullable: true
            minLength: 1
          description: A field name, or null, for each column.
          maxItems: 100
        dateOrder:
          enum:
          - month_first
          - day_first
          type: string
          x-spec-enum-id: 5be3e54f260bcb88
        answers:
          type: array
          items:
            $ref: '#/components/schemas/ImportAnswerRequest'
          maxItems: 1000
    PatchedInterviewRequest:
      type: object
      description: Base for a SyncedModel. Meta.fields must list id, updated_at and
        write_id.
      properties:
        id:
          type: string
          format: uuid
        supportUserId:
          type: string
          format: uuid
          nullable: true
        submissionId:
          type: string
          format: uuid
          nullable: true
        client:
          type: string
          minLength: 1
          maxLength: 120
        vendorName:
          type: string
          maxLength: 120
        round:
          enum:
          - screening
          - r1
          - r2
          - r3
          - final
          - client
          type: string
          x-spec-enum-id: bf2653c9e7ee7fc5
        startsAt:
          type: string
          format: date-time
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        durationMinutes:
          type: integer
          maximum: 480
          minimum: 5
        mode:
          enum:
          - phone
          - video
          - onsite
          type: string
          x-spec-enum-id: a481a4d0711debe1
        meetingUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 2000
          - type: string
            maxLength: 0
        note:
          type: string
          maxLength: 4000
        outcome:
          enum:
          - scheduled
          - cleared
          - rejected
          - no_show
          - rescheduled
          - cancelled
          type: string
          x-spec-enum-id: f79cadf2d2fd4106
        updatedAt:
          type: string
          format: date-time
        writeId:
          type: string
          format: uuid
          writeOnly: true
    PatchedRequirementRequest:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        id:
          type: string
          format: uuid
        assigneeIds:
          type: array
          items:
            type: string
            format: uuid
        client:
          type: string
          minLength: 1
          maxLength: 120
        vendorName:
          type: string
          maxLength: 120
        vendorContact:
          type: string
          maxLength: 120
        jobTitle:
          type: string
          minLength: 1
          maxLength: 120
        jobLocation:
          type: string
          minLength: 1
          maxLength: 120
        skills:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 120
          maxItems: 15
          minItems: 1
        rate:
          type: number
          format: double
          maximum: 500
          minimum: 0
          nullable: true
        rateTerms:
          enum:
          - c2c
          - w2
          - '1099'
          - ''
          - null
          type: string
          x-spec-enum-id: 697f37558659ada6
          nullable: true
        status:
          enum:
          - open
          - on_hold
          - filled
          - closed
          type: string
          x-spec-enum-id: a3a200b1e01dffb3
        notes:
          type: string
          maxLength: 4000
    PatchedSubmissionRequest:
      type: object
      description: A Support Specialist gets only the candidate, client, vendorName
        and jobTitle.
      properties:
        id:
          type: string
          format: uuid
        requirementId:
          type: string
          format: uuid
          nullable: true
        vendorName:
          type: string
          minLength: 1
          maxLength: 120
        vendorContact:
          type: string
          maxLength: 120
        client:
          type: string
          minLength: 1
          maxLength: 120
        jobTitle:
          type: string
          minLength: 1
          maxLength: 120
        jobLocation:
          type: string
          minLength: 1
          maxLength: 120
        rate:
          type: number
          format: double
          maximum: 500
          minimum: 0
          nullable: true
        submittedAt:
          type: string
          format: date-time
        status:
          enum:
          - submitted
          - rejected
          - interview
          - placed
          - withdrawn
          type: string
          x-spec-enum-id: c6016ceb4d17e0cf
        startDate:
          type: string
          format: date
          nullable: true
          description: Required when the status becomes placed.
        endDate:
          type: string
          format: date
          nullable: true
        followedUpAt:
          type: string
          format: date-time
          nullable: true
        updatedAt:
          type: string
          format: date-time
        writeId:
          type: string
          format: uuid
          writeOnly: true
    PatchedUserUpdateRequest:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        fullName:
          type: string
          minLength: 1
          maxLength: 120
        role:
          enum:
          - bench_sales
          - tech_recruiter
          - support
          - admin
          type: string
          x-spec-enum-id: a66040a8dced984f
        officeId:
          type: string
          format: uuid
          nullable: true
        weeklySubmissionTarget:
          type: integer
          maximum: 1000
          minimum: 0
          nullable: true
          description: Send null to follow the company's target for the role.
        active:
          type: boolean
        successorId:
          type: string
          format: uuid
          writeOnly: true
          nullable: true
          description: Takes over work that the user can no longer hold. Null unassigns
            support work.
    PersonInsights:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
          description: Exclusive.
        startDate:
          type: string
          format: date
          description: The first day, in company time.
        endDate:
          type: string
          format: date
          description: The last day, in company time.
        submissionCount:
          type: integer
        interviewCount:
          type: integer
        placementCount:
          type: integer
        targetToDate:
          type: integer
          description: The target through the end of today.
        pace:
          enum:
          - ahead
          - on_target
          - on_pace
          - behind
          - null
          type: string
          x-spec-enum-id: 5d523e85784363b2
          nullable: true
        periodTarget:
          type: integer
        trend:
          $ref: '#/components/schemas/Trend'
        trendTarget:
          type: number
          format: double
          description: The target for one bucket of the trend.
        funnel:
          $ref: '#/components/schemas/Funnel'
        user:
          $ref: '#/components/schemas/Colleague'
        attendance:
          $ref: '#/components/schemas/AttendanceTotals'
      required:
      - attendance
      - endDate
      - endsAt
      - funnel
      - interviewCount
      - pace
      - periodTarget
      - placementCount
      - startDate
      - startsAt
      - submissionCount
      - targetToDate
      - trend
      - trendTarget
      - user
    PersonPace:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        submissionCount:
          type: integer
        targetToDate:
          type: integer
          description: The target through the end of today.
        pace:
          enum:
          - ahead
          - on_target
          - on_pace
          - behind
          - null
          type: string
          x-spec-enum-id: 5d523e85784363b2
          nullable: true
        userId:
          type: string
          format: uuid
        fullName:
          type: string
      required:
      - fullName
      - pace
      - submissionCount
      - targetToDate
      - userId
    Placement:
      type: object
      description: A Support Specialist gets only the candidate, client, vendorName
        and jobTitle.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        companyId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        candidateId:
          type: string
          format: uuid
        candidateName:
          type: string
        submissionId:
          type: string
          format: uuid
        client:
          type: string
          maxLength: 120
        vendorName:
          type: string
        jobTitle:
          type: string
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - candidateId
      - candidateName
      - client
      - companyId
      - id
      - jobTitle
      - submissionId
      - vendorName
    PointWeights:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        submission:
          type: integer
          maximum: 1000
          minimum: 0
        interview:
          type: integer
          maximum: 1000
          minimum: 0
        placement:
          type: integer
          maximum: 1000
          minimum: 0
      required:
      - interview
      - placement
      - submission
    PointWeightsRequest:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        submission:
          type: integer
          maximum: 1000
          minimum: 0
        interview:
          type: integer
          maximum: 1000
          minimum: 0
        placement:
          type: integer
          maximum: 1000
          minimum: 0
      required:
      - interview
      - placement
      - submission
    PositionRequest:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracyM:
          type: number
          format: double
          nullable: true
        mocked:
          type: boolean
          nullable: true
      required:
      - lat
      - lng
    PushRegistration:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        fullName:
          type: string
          readOnly: true
        role:
          enum:
          - bench_sales
          - tech_recruiter
          - support
          - admin
          type: string
          x-spec-enum-id: a66040a8dced984f
          readOnly: true
        weeklySubmissionTarget:
          type: integer
          readOnly: true
        active:
          type: boolean
          readOnly: true
        companyId:
          type: string
          format: uuid
          readOnly: true
        company:
          allOf:
          - $ref: '#/components/schemas/Company'
          readOnly: true
        officeId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        office:
          allOf:
          - $ref: '#/components/schemas/Office'
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        isRelayEnabled:
          type: boolean
          readOnly: true
      required:
      - active
      - company
      - companyId
      - createdAt
      - email
      - fullName
      - id
      - isRelayEnabled
      - office
      - officeId
      - role
      - weeklySubmissionTarget
    PushTokenRequest:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 1024
          pattern: ^[!-~]+$
        platform:
          enum:
          - ios
          - android
          type: string
          x-spec-enum-id: f16174730ad20249
      required:
      - platform
      - token
    RankingRow:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        submissionCount:
          type: integer
        interviewCount:
          type: integer
        placementCount:
          type: integer
        rank:
          type: integer
        userId:
          type: string
          format: uuid
        fullName:
          type: string
        role:
          enum:
          - bench_sales
          - tech_recruiter
          - support
          - admin
          type: string
          x-spec-enum-id: a66040a8dced984f
        points:
          type: integer
        pointsBehind:
          type: integer
          nullable: true
          description: The gap to the row above.
        rankChange:
          type: integer
          nullable: true
          description: Ranks gained since the previous period.
      required:
      - fullName
      - interviewCount
      - placementCount
      - points
      - pointsBehind
      - rank
      - rankChange
      - role
      - submissionCount
      - userId
    Rankings:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
          description: Exclusive.
        startDate:
          type: string
          format: date
          description: The first day, in company time.
        endDate:
          type: string
          format: date
          description: The last day, in company time.
        rows:
          type: array
          items:
            $ref: '#/components/schemas/RankingRow'
      required:
      - endDate
      - endsAt
      - rows
      - startDate
      - startsAt
    RecentJob:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        vendorName:
          type: string
        vendorContact:
          type: string
        client:
          type: string
        jobTitle:
          type: string
        jobLocation:
          type: string
        submittedAt:
          type: string
          format: date-time
      required:
      - client
      - jobLocation
      - jobTitle
      - submittedAt
      - vendorContact
      - vendorName
    RecentJobList:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        jobs:
          type: array
          items:
            $ref: '#/components/schemas/RecentJob'
      required:
      - jobs
    RefreshTokenRequest:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - refreshToken
    Requirement:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        id:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
          readOnly: true
        createdById:
          type: string
          format: uuid
          readOnly: true
        assigneeIds:
          type: array
          items:
            type: string
            format: uuid
        client:
          type: string
          maxLength: 120
        vendorName:
          type: string
          maxLength: 120
        vendorContact:
          type: string
          maxLength: 120
        jobTitle:
          type: string
          maxLength: 120
        jobLocation:
          type: string
          maxLength: 120
        skills:
          type: array
          items:
            type: string
            maxLength: 120
          maxItems: 15
          minItems: 1
        rate:
          type: number
          format: double
          maximum: 500
          minimum: 0
          nullable: true
        rateTerms:
          enum:
          - c2c
          - w2
          - '1099'
          - ''
          - null
          type: string
          x-spec-enum-id: 697f37558659ada6
          nullable: true
        status:
          enum:
          - open
          - on_hold
          - filled
          - closed
          type: string
          x-spec-enum-id: a3a200b1e01dffb3
        notes:
          type: string
          maxLength: 4000
        submissionCount:
          type: integer
          readOnly: true
          description: Includes the submissions of colleagues.
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - client
      - companyId
      - createdAt
      - createdById
      - jobLocation
      - jobTitle
      - skills
      - submissionCount
    RequirementRequest:
      type: object
      description: The ModelSerializer counterpart of ApiSerializer.
      properties:
        id:
          type: string
          format: uuid
        assigneeIds:
          type: array
          items:
            type: string
            format: uuid
        client:
          type: string
          minLength: 1
          maxLength: 120
        vendorName:
          type: string
          maxLength: 120
        vendorContact:
          type: string
          maxLength: 120
        jobTitle:
          type: string
          minLength: 1
          maxLength: 120
        jobLocation:
          type: string
          minLength: 1
          maxLength: 120
        skills:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 120
          maxItems: 15
          minItems: 1
        rate:
          type: number
          format: double
          maximum: 500
          minimum: 0
          nullable: true
        rateTerms:
          enum:
          - c2c
          - w2
          - '1099'
          - ''
          - null
          type: string
          x-spec-enum-id: 697f37558659ada6
          nullable: true
        status:
          enum:
          - open
          - on_hold
          - filled
          - closed
          type: string
          x-spec-enum-id: a3a200b1e01dffb3
        notes:
          type: string
          maxLength: 4000
      required:
      - client
      - jobLocation
      - jobTitle
      - skills
    ResetPasswordRequest:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        companyCode:
          type: string
          minLength: 1
          maxLength: 120
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
        resetCode:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - companyCode
      - email
      - password
      - resetCode
    Resume:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        name:
          type: string
        sizeBytes:
          type: integer
        mimeType:
          type: string
          readOnly: true
      required:
      - mimeType
      - name
      - sizeBytes
    ResumeRequest:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        name:
          type: string
          minLength: 1
        sizeBytes:
          type: integer
      required:
      - name
      - sizeBytes
    ResumeUploadRequest:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    RowCount:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        count:
          type: integer
      required:
      - count
    ScoreRecord:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        targetId:
          type: string
          format: uuid
          description: The submission or interview that it opens.
        candidateName:
          type: string
        client:
          type: string
        countedAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
        isBackdated:
          type: boolean
        isDuplicate:
          type: boolean
      required:
      - candidateName
      - client
      - countedAt
      - createdAt
      - id
      - isBackdated
      - isDuplicate
      - targetId
    Session:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        refreshToken:
          type: string
          maxLength: 1024
        accessToken:
          type: string
        user:
          $ref: '#/components/schemas/CurrentUser'
      required:
      - accessToken
      - refreshToken
      - user
    SetupChecklist:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        hasOffice:
          type: boolean
        hasTeam:
          type: boolean
        hasCandidates:
          type: boolean
      required:
      - hasCandidates
      - hasOffice
      - hasTeam
    SignUpAvailability:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        isAvailable:
          type: boolean
      required:
      - isAvailable
    SignUpConfirmationRequest:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        name:
          type: string
          minLength: 1
          description: The company's name.
          maxLength: 120
        timeZone:
          type: string
          minLength: 1
        fullName:
          type: string
          minLength: 1
          maxLength: 120
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
        signUpToken:
          type: string
          minLength: 1
          maxLength: 4096
        confirmationCode:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - confirmationCode
      - email
      - fullName
      - name
      - password
      - signUpToken
      - timeZone
    SignUpRequest:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        name:
          type: string
          minLength: 1
          description: The company's name.
          maxLength: 120
        timeZone:
          type: string
          minLength: 1
        fullName:
          type: string
          minLength: 1
          maxLength: 120
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - fullName
      - name
      - password
      - timeZone
    SignUpToken:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        signUpToken:
          type: string
          maxLength: 4096
      required:
      - signUpToken
    SkillList:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        skills:
          type: array
          items:
            type: string
      required:
      - skills
    Submission:
      type: object
      description: A Support Specialist gets only the candidate, client, vendorName
        and jobTitle.
      properties:
        id:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
          readOnly: true
        userId:
          type: string
          format: uuid
          readOnly: true
        candidateId:
          type: string
          format: uuid
        candidateName:
          type: string
          readOnly: true
        requirementId:
          type: string
          format: uuid
          nullable: true
        vendorName:
          type: string
          maxLength: 120
        vendorContact:
          type: string
          maxLength: 120
        client:
          type: string
          maxLength: 120
        jobTitle:
          type: string
          maxLength: 120
        jobLocation:
          type: string
          maxLength: 120
        rate:
          type: number
          format: double
          maximum: 500
          minimum: 0
          nullable: true
        submittedAt:
          type: string
          format: date-time
        status:
          enum:
          - submitted
          - rejected
          - interview
          - placed
          - withdrawn
          type: string
          x-spec-enum-id: c6016ceb4d17e0cf
        startDate:
          type: string
          format: date
          nullable: true
          description: Required when the status becomes placed.
        endDate:
          type: string
          format: date
          nullable: true
        duplicateOfId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        followedUpAt:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
      required:
      - candidateId
      - candidateName
      - client
      - companyId
      - jobTitle
      - vendorName
    SubmissionRequest:
      type: object
      description: A Support Specialist gets only the candidate, client, vendorName
        and jobTitle.
      properties:
        id:
          type: string
          format: uuid
        candidateId:
          type: string
          format: uuid
        requirementId:
          type: string
          format: uuid
          nullable: true
        vendorName:
          type: string
          minLength: 1
          maxLength: 120
        vendorContact:
          type: string
          maxLength: 120
        client:
          type: string
          minLength: 1
          maxLength: 120
        jobTitle:
          type: string
          minLength: 1
          maxLength: 120
        jobLocation:
          type: string
          minLength: 1
          maxLength: 120
        rate:
          type: number
          format: double
          maximum: 500
          minimum: 0
          nullable: true
        submittedAt:
          type: string
          format: date-time
        status:
          enum:
          - submitted
          - rejected
          - interview
          - placed
          - withdrawn
          type: string
          x-spec-enum-id: c6016ceb4d17e0cf
        startDate:
          type: string
          format: date
          nullable: true
          description: Required when the status becomes placed.
        endDate:
          type: string
          format: date
          nullable: true
        followedUpAt:
          type: string
          format: date-time
          nullable: true
        updatedAt:
          type: string
          format: date-time
        writeId:
          type: string
          format: uuid
          writeOnly: true
      required:
      - candidateId
      - client
      - jobTitle
      - vendorName
    TeamDay:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        members:
          type: array
          items:
            $ref: '#/components/schemas/TeamMemberDay'
      required:
      - members
    TeamInsights:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
          description: Exclusive.
        startDate:
          type: string
          format: date
          description: The first day, in company time.
        endDate:
          type: string
          format: date
          description: The last day, in company time.
        submissionCount:
          type: integer
        interviewCount:
          type: integer
        placementCount:
          type: integer
        targetToDate:
          type: integer
          description: The target through the end of today.
        pace:
          enum:
          - ahead
          - on_target
          - on_pace
          - behind
          - null
          type: string
          x-spec-enum-id: 5d523e85784363b2
          nullable: true
        periodTarget:
          type: integer
        trend:
          $ref: '#/components/schemas/Trend'
        trendTarget:
          type: number
          format: double
          description: The target for one bucket of the trend.
        funnel:
          $ref: '#/components/schemas/Funnel'
        people:
          type: array
          items:
            $ref: '#/components/schemas/PersonPace'
      required:
      - endDate
      - endsAt
      - funnel
      - interviewCount
      - pace
      - people
      - periodTarget
      - placementCount
      - startDate
      - startsAt
      - submissionCount
      - targetToDate
      - trend
      - trendTarget
    TeamMember:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        role:
          enum:
          - bench_sales
          - tech_recruiter
          - support
          - admin
          type: string
          x-spec-enum-id: a66040a8dced984f
        officeName:
          type: string
          nullable: true
      required:
      - fullName
      - id
      - officeName
      - role
    TeamMemberDay:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        role:
          enum:
          - bench_sales
          - tech_recruiter
          - support
          - admin
          type: string
          x-spec-enum-id: a66040a8dced984f
        officeName:
          type: string
          nullable: true
        day:
          $ref: '#/components/schemas/AttendanceDay'
      required:
      - day
      - fullName
      - id
      - officeName
      - role
    TeamMemberTotals:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        role:
          enum:
          - bench_sales
          - tech_recruiter
          - support
          - admin
          type: string
          x-spec-enum-id: a66040a8dced984f
        officeName:
          type: string
          nullable: true
        totals:
          $ref: '#/components/schemas/AttendanceTotals'
      required:
      - fullName
      - id
      - officeName
      - role
      - totals
    TimelineEntry:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        id:
          type: string
          format: uuid
        changedAt:
          type: string
          format: date-time
        userName:
          type: string
          nullable: true
        isCreation:
          type: boolean
        changes:
          type: array
          items:
            $ref: '#/components/schemas/FieldChange'
      required:
      - changedAt
      - changes
      - id
      - isCreation
      - userName
    TokenPair:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        refreshToken:
          type: string
          maxLength: 1024
        accessToken:
          type: string
      required:
      - accessToken
      - refreshToken
    Trend:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        kind:
          enum:
          - submission
          - interview
          type: string
          x-spec-enum-id: 929a86506204d4f5
        interval:
          enum:
          - day
          - week
          type: string
          x-spec-enum-id: 3adeccb8e433d898
        buckets:
          type: array
          items:
            $ref: '#/components/schemas/TrendBucket'
      required:
      - buckets
      - interval
      - kind
    TrendBucket:
      type: object
      description: Exposes snake_case fields under camelCase names. `validated_data`
        stays snake_case.
      properties:
        startDate:
          type: string
          format: date
        count:
          type: integer
      required:
      - count
      - startDate
    WeeklyTargets:
      type: object
      description: The keys are role values.
      properties:
        bench_sales:
          type: integer
          maximum: 1000
          minimum: 0
        tech_recruiter:
          type: integer
          maximum: 1000
          minimum: 0
      required:
      - bench_sales
      - tech_recruiter
    WeeklyTargetsRequest:
      type: object
      description: The keys are role values.
      properties:
        bench_sales:
          type: integer
          maximum: 1000
          minimum: 0
        tech_recruiter:
          type: integer
          maximum: 1000
          minimum: 0
      required:
      - bench_sales
      - tech_recruiter
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
